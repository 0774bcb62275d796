export {CodeScreen} from './CodeScreen';
export {CreateBusinessScreen} from './CreateBusinessScreen';
export {EntranceScreen} from './EntranceScreen';
export {OutletPickerScreen} from './OutletPickerScreen';
export {SwitchingScreen} from './SwitchingScreen';
