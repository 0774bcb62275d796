import {Refusal, type Language, type Reason, type Values} from '@pos/core';
import i18next from 'i18next';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextKey} from './allTexts';

export type Translate = (key: TextKey, values?: Values) => string;

// `replace` keeps a value named like an i18next option, such as `count`, from acting as one.
export const translate: Translate = (key, values) => i18next.t(key, {replace: values});

function onLanguageChange(listener: () => void) {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

/** Like `translate`, and redraws the component when the language changes. */
export function useText(): Translate {
  // Nearly every component calls this, and `useTranslation` does much more than is needed.
  useSyncExternalStore(onLanguageChange, () => i18next.language);
  return translate;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'id' ? 'id' : 'en';
}

const hasCode = (error: unknown): error is Pick<Reason, 'code'> & Partial<Reason> =>
  typeof error === 'object' && error !== null && 'code' in error && typeof error.code === 'string';

/** Says what went wrong, for a refusal, a failed request or a failed write. */
export function explain(error: unknown): string {
  const {code, values} = hasCode(error)
    ? error
    : new Refusal(error instanceof Error ? error.name : 'unknown');
  const key = `error.${code}`;
  return i18next.exists(key)
    ? translate(key as TextKey, values)
    : translate('error.unknown', {code});
}
