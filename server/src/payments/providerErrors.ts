import type {FastifyRequest} from 'fastify';
import {ApiError} from '../http/errors';
import {ProviderFailure} from './provider';

const ANSWERS: Record<ProviderFailure['code'], [status: number, message: string]> = {
  qris_provider_unavailable: [502, 'The acquirer did not answer. Nothing was charged.'],
  qris_credentials_refused: [409, 'The acquirer refused the credentials.'],
  qris_provider_refused: [409, 'The acquirer refused to make this code.'],
};

/** For `catch`: logs what the acquirer said, and tells the caller what it means. */
export const explainFailure =
  (request: FastifyRequest) =>
  (err: unknown): never => {
    if (!(err instanceof ProviderFailure)) throw err;
    request.log.warn({err}, 'QRIS provider failed');
    const [status, message] = ANSWERS[err.code];
    throw new ApiError(status, err.code, message);
  };
