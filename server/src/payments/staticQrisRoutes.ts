import {field, looksLikeQris, MOST_IMAGE_BYTES, parseQris, Refusal} from '@pos/core';
import type {Books, StaticQris} from '@pos/core';
import type {FastifyRequest} from 'fastify';
import * as z from 'zod';
import {requireOutlet} from '../accounts/caller';
import {staffCaller} from '../accounts/guard';
import type {Api} from '../http/api';
import {ApiError} from '../http/errors';
import type {Services} from '../services';
import {readQrImage} from './readQrImage';

const params = z.object({id: field.id});
const BASE64_BODY_BYTES = Math.ceil((MOST_IMAGE_BYTES * 4) / 3) + 1000;

/** A poster may carry other codes beside its QRIS, such as a link to a menu. */
function counterCodeAmong(texts: string[]): Omit<StaticQris, 'id'> {
  if (texts.length === 0) throw new Refusal('qris_no_code');
  const [payload = '', another] = texts.filter(looksLikeQris);
  if (another) throw new Refusal('qris_several_codes');
  const {singleUse, amount, ...merchant} = parseQris(payload);
  if (singleUse || amount !== null) throw new Refusal('qris_not_static');
  return {payload, ...merchant};
}

const asBadInput = (error: unknown): never => {
  throw error instanceof Refusal ? new ApiError(422, error.code, error.message) : error;
};

export function staticQrisRoutes(api: Api, services: Services) {
  const config = {access: ['manage']} as const;
  const write = (request: FastifyRequest, effect: (books: Books) => void) =>
    services.bookkeeper.change(staffCaller(request).businessId, ({workspace}) =>
      workspace.run(effect),
    );

  api.put(
    '/outlets/:id/qris',
    {
      config,
      bodyLimit: BASE64_BODY_BYTES,
      schema: {
        description: "Reads an outlet's static QRIS from an image. The image itself is not kept.",
        params,
        body: z.object({image: z.string().describe('A PNG, JPEG or WebP file in Base64')}),
      },
    },
    async (request): Promise<StaticQris> => {
      const {id} = await requireOutlet(services, staffCaller(request), request.params.id);
      const code = await readQrImage(Buffer.from(request.body.image, 'base64'))
        .then(counterCodeAmong)
        .catch(asBadInput);
      await write(request, books => books.put('staticQris', {...code, id}));
      return {...code, id};
    },
  );

  api.delete('/outlets/:id/qris', {config, schema: {params}}, async request => {
    const {id} = await requireOutlet(services, staffCaller(request), request.params.id);
    await write(request, books => books.get('staticQris', id) && books.remove('staticQris', id));
    return {};
  });
}
