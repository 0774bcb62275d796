import type {Job} from './area';
import type {Services} from './services';

/** Runs each job now and on its schedule. The returned function waits for running jobs to end. */
export function startJobs(services: Services, jobs: Job[]): () => Promise<void> {
  const running = new Map<Job, Promise<void>>();
  const tick = (job: Job) => {
    if (running.has(job)) return;
    const run = job
      .run(services)
      .catch((err: unknown) => services.log.error({err, job: job.name}, 'job failed'));
    running.set(
      job,
      run.finally(() => running.delete(job)),
    );
  };
  const timers = jobs.map(job => {
    tick(job);
    return setInterval(tick, job.everyMs, job);
  });
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
