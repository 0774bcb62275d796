import fastifyStatic from '@fastify/static';
import type {Api} from './api';

export async function serveWebApp(api: Api, root: string): Promise<void> {
  await api.register(async files => {
    files.addHook('onRoute', route => {
      route.config = {...route.config, access: 'public'};
    });
    // Files under assets/ have their hash in their name.
    files.addHook('onSend', async ({url}, reply) => {
      const lasting = url.startsWith('/assets/') && reply.statusCode < 400;
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    await files.register(fastifyStatic, {root, preCompressed: true, extensions: ['html']});
  });
}
