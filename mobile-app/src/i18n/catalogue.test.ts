import { ERRORS } from '@core/api/errors';

import { catalogue } from './catalogue';
import { isPair, type Pair, type Words } from './words';

function pairsOf(words: Words, prefix = ''): [string, Pair][] {
  return Object.entries(words).flatMap(([key, entry]): [string, Pair][] =>
    isPair(entry) ? [[prefix + key, entry]] : pairsOf(entry, `${prefix}${key}.`),
  );
}

const placeholders = (text: string) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();

test('every error code of the API has wording', () => {
  expect(Object.keys(ERRORS).filter((code) => !(code in catalogue.errors))).toEqual([]);
});

test('both languages of a text are filled in, with the same placeholders', () => {
  const faulty = pairsOf(catalogue).filter(
    ([key, [indonesian, english]]) =>
      !indonesian ||
      !english ||
      (!key.endsWith('_one') && placeholders(indonesian) !== placeholders(english)),
  );
  expect(faulty).toEqual([]);
});
