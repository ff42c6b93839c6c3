import {getCountry, getLocales} from 'react-native-localize';

export function createLocale() {
  return {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    getRegionCode: getCountry,
  };
}
