import {ALL_TEXTS, type TextKey} from '../../i18n/allTexts';
import {translate} from '../../i18n/useText';

export const isTextKey = (key: string): key is TextKey => Object.hasOwn(ALL_TEXTS, key);

/** What a person would call an operation: by its kind, or else by the kind's first word. */
export const operationLabel = (kind: string) =>
  translate([`work.${kind}`, `work.${kind.split('.')[0]}`].find(isTextKey) ?? 'work.other');
