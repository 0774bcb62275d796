import {AREAS} from './areas';
import {buildApi, type ApiOptions} from './http/buildApi';
import {startJobs} from './jobs';
import type {Services} from './services';
import {OperatorError} from './settings';

export interface RunningServer {
  url: string;
  /** Finishes the requests in hand, then closes the services. */
  stop(): Promise<void>;
}

export async function startServer(
  services: Services,
  options: ApiOptions = {},
): Promise<RunningServer> {
  const {HOST: host, PORT: port} = services.settings;
  const api = await buildApi(services, options);
  const url = await api.listen({host, port}).catch(async (error: NodeJS.ErrnoException) => {
    await services.close();
    if (error.code === 'EADDRINUSE')
      throw new OperatorError(`Port ${port} is in use. Set PORT to another.`);
    throw new OperatorError(`Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`);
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
