import {requestErasure} from './requestErasure';

export const privacyOperations = {'erasure.request': requestErasure};
