import type {Texts} from '../startI18n';

export const stockTexts = {} satisfies Texts;
