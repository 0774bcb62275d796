import type {FastifyRequest} from 'fastify';
import type {Api} from './api';
import {ApiError} from './errors';

/** A route's `rateLimit` by address, with room for a whole café behind one. */
export const PER_ADDRESS = {max: 300, timeWindow: '1 minute'};

/** A `preHandler` that limits guesses at one account or code, from whatever address they come. */
export function limitAttempts(api: Api, keyOf: (request: FastifyRequest) => string) {
  const check = api.createRateLimit({max: 20, timeWindow: '5 minutes', keyGenerator: keyOf});
  return async (request: FastifyRequest) => {
    const limit = await check(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new ApiError(
        429,
        'too_many_attempts',
        `Too many attempts. Try again in ${limit.ttlInSeconds} seconds.`,
      );
    }
  };
}
