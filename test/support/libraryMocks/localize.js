import {registerNativeModule} from './registry';

export const nativeLocalize = registerNativeModule('RNLocalize', {
  getCountry: () => 'US',
  getLocales: () => [
    {languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false},
  ],
});
