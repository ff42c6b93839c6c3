import {registerNativeModule} from './registry';

export const nativeShare = registerNativeModule('RNShare', {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: async () => ({success: true, message: 'com.example.mail'}),
});
