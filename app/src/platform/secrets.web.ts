export {secrets} from './storedSecrets';
