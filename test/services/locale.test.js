import {nativeLocalize} from '../support/libraryMocks/localize';
import {createLocale} from '@services/locale';

const {getLanguageCodes, getRegionCode} = createLocale();

test('lists language codes in order of preference', () => {
  nativeLocalize.getLocales.mockReturnValue([
    {languageCode: 'es', countryCode: 'MX', languageTag: 'es-MX'},
    {languageCode: 'en', countryCode: 'US', languageTag: 'en-US'},
  ]);
  expect(getLanguageCodes()).toEqual(['es', 'en']);
});

test('takes the region from the device, not from its language', () => {
  nativeLocalize.getCountry.mockReturnValue('DE');
  expect(getRegionCode()).toBe('DE');
});
