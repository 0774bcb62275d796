import {copyOutletPrices} from './copyOutletPrices';
import {saveBusiness} from './saveBusiness';
import {saveOutlet} from './saveOutlet';
import {saveStaff} from './saveStaff';
import {saveTerminal} from './saveTerminal';

export const businessOperations = {
  'business.save': saveBusiness,
  'outlet.save': saveOutlet,
  'outlet.copyPrices': copyOutletPrices,
  'staff.save': saveStaff,
  'terminal.save': saveTerminal,
};
