import type {Texts} from '../startI18n';

export const shopTexts = {} satisfies Texts;
