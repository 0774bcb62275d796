import {closeShift} from './closeShift';
import {openShift} from './openShift';

export const shiftOperations = {'shift.open': openShift, 'shift.close': closeShift};
