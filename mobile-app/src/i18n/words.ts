import type { ErrorCode } from '@core/api/errors';
import type { Language } from '@core/period';

/** One text in both languages, so that neither can be left out. */
export type Pair = readonly [indonesian: string, english: string];

export type Words = { readonly [key: string]: Pair | Words };

/** A feature's wording of the error codes that it can meet. */
export type ErrorWords = Partial<Record<ErrorCode, Pair>>;

export type InOneLanguage<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Pair ? string : InOneLanguage<Tree[Key]>;
};

export function isPair(entry: Pair | Words): entry is Pair {
  return Array.isArray(entry);
}

export function inLanguage<Tree extends Words>(words: Tree, language: Language): InOneLanguage<Tree> {
  const entries = Object.entries(words).map(([key, entry]): [string, unknown] => [
    key,
    isPair(entry) ? entry[language === 'id' ? 0 : 1] : inLanguage(entry, language),
  ]);
  return Object.fromEntries(entries) as InOneLanguage<Tree>;
}
