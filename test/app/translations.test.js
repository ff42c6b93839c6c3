import {readdirSync, readFileSync} from 'node:fs';
import {createI18n} from '@translations/createI18n';
import en from '@translations/en.json';
import es from '@translations/es.json';

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value.match(/{{\w+}}/g)?.sort()]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(listEntries(es)).toEqual(listEntries(en));
});

test('every key that the source names exists', () => {
  const pattern = new RegExp(
    `'((?:${Object.keys(en).join('|')})\\.[\\w.]+)'`,
    'g',
  );
  const usedKeys = readdirSync('src', {recursive: true})
    .filter(path => path.endsWith('.js') && !path.startsWith('services'))
    .flatMap(path => [...readFileSync(`src/${path}`, 'utf8').matchAll(pattern)])
    .map(match => match[1]);
  const i18n = createI18n(['en']);
  expect(usedKeys.length).toBeGreaterThan(100);
  expect(usedKeys.filter(key => !i18n.exists(key, {count: 2}))).toEqual([]);
});

test('the first supported language of the phone is used', () => {
  expect(createI18n(['fr', 'es', 'en']).t('jobs.title')).toBe('Trabajos');
  expect(createI18n(['fr']).t('jobs.title')).toBe('Jobs');
});
