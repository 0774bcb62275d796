import {closeShift} from './closeShift';
import {moveCash} from './moveCash';
import {openShift} from './openShift';

export const shiftOperations = {
  'shift.open': openShift,
  'shift.moveCash': moveCash,
  'shift.close': closeShift,
};
