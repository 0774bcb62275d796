export {ScanButton} from './ScanButton';
export {useKeyboardScanner} from './useKeyboardScanner';
export {ScannerInput} from './ScannerInput';
