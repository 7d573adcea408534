import { formatPeriod } from '@core/date-words';
import { formatRupiah, formatWhole } from '@core/money';
import type { Language } from '@core/period';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { stored } from '@/lib/stored';

import { catalogue } from './catalogue';
import { inLanguage, type InOneLanguage } from './words';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InOneLanguage<typeof catalogue> };
  }
}

/** Each is named in itself, so that it can be found from the other. */
export const LANGUAGES = [
  { value: 'id', label: 'Indonesia' },
  { value: 'en', label: 'English' },
] as const;

const savedLanguage = stored<Language>('language');

function languageOf(code: string | null | undefined): Language {
  return code === 'en' ? 'en' : 'id';
}

// Screen readers choose their voice by the page's language.
if (Platform.OS === 'web')
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));

void i18next.use(initReactI18next).init({
  lng: languageOf(getLocales()[0].languageCode),
  resources: {
    id: { translation: inLanguage(catalogue, 'id') },
    en: { translation: inLanguage(catalogue, 'en') },
  },
  initAsync: false,
  // React shows strings as text, so escaping them here would show the escapes.
  interpolation: { escapeValue: false },
});

i18next.services.formatter?.add('rupiah', (amount: number) => formatRupiah(amount));
i18next.services.formatter?.add('whole', (value: number) => formatWhole(value));
i18next.services.formatter?.add('period', (period: string, language) =>
  formatPeriod(period, languageOf(language)),
);

export async function restoreLanguage(): Promise<void> {
  const language = await savedLanguage.read();
  if (language) await i18next.changeLanguage(language);
}

export async function setLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await savedLanguage.write(language);
}

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}
