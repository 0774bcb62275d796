import {saveOutlet} from './saveOutlet';
import {saveTerminal} from './saveTerminal';

export const businessOperations = {'outlet.save': saveOutlet, 'terminal.save': saveTerminal};
