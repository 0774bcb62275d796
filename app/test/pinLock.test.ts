import {expect, test} from 'vitest';
import {PinLock} from '../src/utils/pinLock';

const PIN = '024680';

async function setUp() {
  const kept = new Map<string, string>();
  const vault = {
    read: async (name: string) => kept.get(name) ?? null,
    write: async (name: string, value: string) => void kept.set(name, value),
    remove: async (name: string) => void kept.delete(name),
  };
  const clock = {now: 1};
  const restart = () => new PinLock(vault, () => clock.now);
  await restart().set('sari', PIN);
  return {kept, vault, clock, restart};
}

test('a PIN is kept salted and hashed, and opens only its own sign-in', async () => {
  const {kept, restart} = await setUp();
  const lock = restart();
  await lock.set('budi', PIN);
  await lock.set('citra', '111111');
  expect(kept.get('pin.sari')).not.toContain(`"${PIN}"`);
  expect(new Set([...kept.values()].map(text => JSON.parse(text).hash)).size).toBe(3);
  expect(await lock.check('sari', PIN)).toEqual({outcome: 'right'});
  expect(await lock.check('citra', PIN)).toMatchObject({outcome: 'wrong'});
  expect(await lock.check('nobody', PIN)).toEqual({outcome: 'none'});
});

test('the delay doubles from the fifth miss, across restarts, and the twelfth removes the PIN', async () => {
  const {clock, restart} = await setUp();
  const delays = [];
  for (let miss = 1; miss < 12; miss++) {
    const verdict = await restart().check('sari', '000000');
    const until = 'blockedUntil' in verdict ? verdict.blockedUntil : NaN;
    delays.push(Math.max(0, until - clock.now) / 1000);
    if (until === 0) continue;
    expect(await restart().check('sari', PIN)).toMatchObject({outcome: 'blocked'});
    clock.now = until;
  }
  expect(delays).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 960, 1920]);
  expect(await restart().check('sari', '000000')).toEqual({outcome: 'none'});
  expect(await restart().check('sari', PIN)).toEqual({outcome: 'none'});
});

test('the right PIN clears the misses, and guesses made at once are all counted', async () => {
  const lock = (await setUp()).restart();
  const guesses = ['1', '2', '3', '4', PIN, '1', '2', '3', '4', '5', PIN];
  const verdicts = await Promise.all(guesses.map(pin => lock.check('sari', pin)));
  expect([verdicts[4]?.outcome, verdicts[10]?.outcome]).toEqual(['right', 'blocked']);
});

test('no guess is judged while misses cannot be stored', async () => {
  const {vault, restart} = await setUp();
  vault.write = () => Promise.reject(new Error('full'));
  await expect(restart().check('sari', PIN)).rejects.toThrow('full');
});
