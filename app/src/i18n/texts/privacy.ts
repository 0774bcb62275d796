import type {Texts} from '../startI18n';

export const privacyTexts = {} satisfies Texts;
