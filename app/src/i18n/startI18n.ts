import type {Language} from '@pos/core';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {deviceLocale} from '../platform/host';

/**
 * Each text in English and Indonesian, side by side so that neither can be left out. A refusal or
 * server error is `error.<code>`, and a flag is `flag.<code>`.
 */
export type Texts = Record<string, [english: string, indonesian: string]>;

// Older Android reports Indonesian as "in".
export const deviceLanguage = (): Language => (/^i[dn]\b/.test(deviceLocale()) ? 'id' : 'en');

export function startI18n(texts: Texts): void {
  const column = (index: 0 | 1) => ({
    translation: Object.fromEntries(Object.entries(texts).map(([key, pair]) => [key, pair[index]])),
  });
  void i18next.use(initReactI18next).init({
    lng: deviceLanguage(),
    resources: {en: column(0), id: column(1)},
    keySeparator: false,
    nsSeparator: false,
    initAsync: false,
    // React never reads text as markup.
    interpolation: {escapeValue: false},
  });
}
