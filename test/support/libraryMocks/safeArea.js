import {registerNativeModule} from './registry';

// SafeAreaProvider renders nothing until it has metrics.
registerNativeModule('RNCSafeAreaContext', {
  getConstants: () => ({
    initialWindowMetrics: {
      frame: {x: 0, y: 0, width: 390, height: 844},
      insets: {top: 47, right: 0, bottom: 34, left: 0},
    },
  }),
});
