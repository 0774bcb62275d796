import {resolveFlags} from './resolveFlags';

export const flagOperations = {'flag.resolve': resolveFlags};
