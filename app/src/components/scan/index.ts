export {ScanButton} from './ScanButton';
export {useKeyboardScanner} from './useKeyboardScanner';
