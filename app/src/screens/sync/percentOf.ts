import type {Progress} from '../../sync/exchange';

export const percentOf = (progress: Progress | null) =>
  progress ? Math.floor((100 * progress.done) / Math.max(1, progress.total)) : 0;
