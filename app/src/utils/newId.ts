import {v4, v7} from 'uuid';

/** Ids that rise with time keep the server's indexes compact. */
export const newId = (): string => v7();

export const newSecret = (): string => v4() + v4();

/** Wholly random, for an id that is also the key to what it names. */
export const newUnguessableId = (): string => v4();

export const newTableCode = (): string => v4().replaceAll('-', '');
