import type {Texts} from '../startI18n';

export const reportTexts = {} satisfies Texts;
