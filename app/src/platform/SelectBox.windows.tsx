// The native picker has no view on Windows.
export {Chips as SelectBox} from '../components/Chips';
