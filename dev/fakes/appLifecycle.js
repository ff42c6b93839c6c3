export function createFakeAppLifecycle(device) {
  const listeners = new Set();
  let currentState = device.getState().appState;

  function changeState(state) {
    currentState = state;
    for (const listener of [...listeners]) {
      if (listeners.has(listener)) {
        listener(state);
      }
    }
  }

  device.subscribeToKeys(['appState'], () =>
    changeState(device.getState().appState),
  );
  // A phone changes permissions under a system surface that covers the app.
  device.subscribeToKeys(['cameraPermission', 'locationPermission'], () => {
    if (currentState === 'active') {
      changeState('inactive');
      changeState('active');
    }
  });

  return {
    getState: () => currentState,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
