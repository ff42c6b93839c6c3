import {AppState} from 'react-native';

/** iOS also reports `unknown` while the app launches. */
function toLifecycleState(appState) {
  return ['active', 'background'].includes(appState) ? appState : 'inactive';
}

function getState() {
  return toLifecycleState(AppState.currentState);
}

function subscribe(listener) {
  let previousState = getState();
  const subscription = AppState.addEventListener('change', appState => {
    const state = toLifecycleState(appState);
    if (state !== previousState) {
      previousState = state;
      listener(state);
    }
  });
  return () => subscription.remove();
}

export function createAppLifecycle() {
  return {getState, subscribe};
}
