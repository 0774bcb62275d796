import type {Texts} from '../startI18n';

export const offerTexts = {} satisfies Texts;
