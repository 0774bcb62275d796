import type {Texts} from '../startI18n';

export const memberTexts = {} satisfies Texts;
