import {createInstance} from 'i18next';
import en from './en.json';
import es from './es.json';

const RESOURCES = {en: {translation: en}, es: {translation: es}};

/** Uses the first supported code in `languageCodes`, and English without one. */
export function createI18n(languageCodes) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: languageCodes.find(code => code in RESOURCES) ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native draws plain text, and the report's templates escape by themselves.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
