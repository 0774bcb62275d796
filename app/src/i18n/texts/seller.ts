import type {Texts} from '../startI18n';

export const sellerTexts = {} satisfies Texts;
