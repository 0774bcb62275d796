import {AREAS} from './areas';
import {buildApi, type ApiOptions} from './http/buildApi';
import {configuredTls} from './http/transport';
import {startJobs} from './jobs';
import {eraseAgain} from './privacy/eraseAgain';
import type {Services} from './services';
import {OperatorError} from './settings';

export interface RunningServer {
  url: string;
  /** Finishes the requests in hand, then closes the services. */
  stop(): Promise<void>;
}

async function listen(services: Services, options: ApiOptions) {
  const {HOST: host, PORT: port} = services.settings;
  const tls = options.tls ?? configuredTls(services.settings);
  // However an older database got here, nobody is served from it before this.
  await eraseAgain(services);
  const api = await buildApi(services, {...options, tls});
  const url = await api.listen({host, port}).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRINUSE')
      throw new OperatorError(`Port ${port} is in use. Set PORT to another.`);
    throw new OperatorError(`Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`);
  });
  return {api, url};
}

export async function startServer(
  services: Services,
  options: ApiOptions = {},
): Promise<RunningServer> {
  const {api, url} = await listen(services, options).catch(async (error: unknown) => {
    await services.close();
    throw error;
  });
  const stopJobs = startJobs(
    services,
    AREAS.flatMap(area => area.jobs ?? []),
  );
  return {
    url,
    async stop() {
      await api.close();
      await stopJobs();
      await services.close();
    },
  };
}
