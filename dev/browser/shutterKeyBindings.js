export const SHUTTER_BUTTONS = [
  {name: 'volumeUp', label: 'Volume up', keys: ['+', '=', 'AudioVolumeUp']},
  {name: 'volumeDown', label: 'Volume down', keys: ['-', 'AudioVolumeDown']},
  {name: 'camera', label: 'Camera button', keys: ['C', 'c', 'Camera']},
];

function isShortcut(event) {
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isTyping = event.target.closest?.('input, textarea, select');
  return !hasModifier && !isTyping && !event.repeat;
}

export function listenForShutterKeys() {
  window.addEventListener('keydown', event => {
    const button = SHUTTER_BUTTONS.find(({keys}) => keys.includes(event.key));
    if (button && isShortcut(event)) {
      window.simulator?.pressButton(button.name);
    }
  });
}
