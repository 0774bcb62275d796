import {v4, v7} from 'uuid';

/** Ids that rise with time keep the server's indexes compact. */
export const newId = (): string => v7();

export const newSecret = (): string => v4() + v4();
