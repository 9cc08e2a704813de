import openApiDocument from '../../server/openapi.json';
import { CLIENT_ERROR_CODES } from '../api/ApiError';
import { MUTATION_DEFINITIONS } from '../sync/mutations';
import { CATALOGUES, i18n } from './index';

const LANGUAGES = Object.keys(CATALOGUES);
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenCatalogue(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

const listKeys = (language) => flattenCatalogue(CATALOGUES[language]).map(([key]) => key);
const listBaseKeys = (language) =>
  [...new Set(listKeys(language).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();

test.each(['uk', 'pl'])('%s has the same keys as en', (language) => {
  expect(listBaseKeys(language)).toEqual(listBaseKeys('en'));
});

test.each(LANGUAGES)('%s has every plural form', (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const pluralBaseKeys = listKeys('en')
    .filter((key) => key.endsWith('_one'))
    .map((key) => key.replace(PLURAL_SUFFIX, ''));
  const expectedKeys = pluralBaseKeys.flatMap((key) =>
    pluralCategories.map((category) => `${key}_${category}`),
  );
  const keys = new Set(listKeys(language));

  expect(expectedKeys.filter((key) => !keys.has(key))).toEqual([]);
});

test('every error code is translated', () => {
  const codes = [...openApiDocument.components.schemas.ErrorCode.enum, ...CLIENT_ERROR_CODES];

  expect(codes.filter((code) => !CATALOGUES.en.errors[code])).toEqual([]);
});

test('every change that can be refused has a description', () => {
  const types = Object.keys(MUTATION_DEFINITIONS).filter((type) => !MUTATION_DEFINITIONS[type].isAutomatic);

  expect(types.filter((type) => !CATALOGUES.en.offline.changes[type])).toEqual([]);
});

test.each([
  ['uk', 1, '1 хвилина'],
  ['uk', 2, '2 хвилини'],
  ['uk', 11, '11 хвилин'],
  ['uk', 21, '21 хвилина'],
  ['pl', 1, '1 minuta'],
  ['pl', 12, '12 minut'],
  ['pl', 22, '22 minuty'],
])('%s writes %i minutes as "%s"', (lng, count, expected) => {
  expect(i18n.t('minutes', { lng, count })).toBe(expected);
});
