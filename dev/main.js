import {listenForShutterKeys} from './browser/shutterKeyBindings';

const wideViewport = window.matchMedia('(min-width: 500px)');

listenForShutterKeys();

if (!window.frameElement) {
  wideViewport.addEventListener('change', () => window.location.reload());
}

// The phone frame is an iframe of this page, so sheets and toasts stay in it.
if (wideViewport.matches && !window.frameElement) {
  import('./panel/mountFramedLayout').then(({mountFramedLayout}) =>
    mountFramedLayout(),
  );
} else {
  import('./mountApp').then(({mountApp}) => mountApp());
}
