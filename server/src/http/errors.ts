import {Refusal} from '@pos/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const notAllowed = () => new ApiError(403, 'not_allowed', 'You are not allowed to do this.');
export const notFound = (what: string) => new ApiError(404, 'not_found', `No such ${what}.`);

const REFUSAL_STATUS: Record<string, number> = {
  malformed: 400,
  not_allowed: 403,
  other_outlet: 403,
  not_found: 404,
};
const STATUS_CODE: Record<number, string> = {
  413: 'too_large',
  415: 'unsupported_type',
  429: 'too_many_attempts',
};

export function replyWithError(
  error: FastifyError | Error,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const {message} = error;
  if (error instanceof ApiError)
    return reply.code(error.status).send({error: {code: error.code, message}});
  if (error instanceof Refusal) {
    const {code, values} = error;
    return reply.code(REFUSAL_STATUS[code] ?? 409).send({error: {code, message, values}});
  }
  const status = 'statusCode' in error ? (error.statusCode ?? 500) : 500;
  if (status >= 400 && status < 500) {
    return reply
      .code(status)
      .send({error: {code: STATUS_CODE[status] ?? 'bad_request', message: message.slice(0, 500)}});
  }
  request.log.error({err: error}, 'request failed');
  return reply
    .code(500)
    .send({error: {code: 'server_fault', message: 'The server failed. Try again.'}});
}
