/** A set of whole numbers as ascending runs, both ends included. */
export type Runs = [first: number, last: number][];

export function toRuns(numbers: Iterable<number>): Runs {
  const runs: Runs = [];
  for (const number of [...new Set(numbers)].sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return runs;
}

export const numbersIn = (runs: Runs) =>
  runs.flatMap(([first, last]) => Array.from({length: last - first + 1}, (_, n) => first + n));

/** `first` must be above every number in `runs`. */
export function withRun(runs: Runs, first: number, last: number): Runs {
  const end = runs.at(-1);
  return end?.[1] === first - 1 ? [...runs.slice(0, -1), [end[0], last]] : [...runs, [first, last]];
}
