import {expect, test} from 'vitest';
import {openCafe} from '../support/cafe';

test.each([0, 1])(
  'the owner closing shift %i of two on a terminal settles the flag',
  async which => {
    const {till, anotherTill, allStored} = await openCafe();
    const [other, office] = [await anotherTill(), await anotherTill()];
    const shiftIds = [await till.openShift(), await other.openShift()];
    for (const device of [till, other, office]) await device.sync();
    await office.do('shift.close', {shiftId: shiftIds[which] ?? '', countedCash: 100_000});
    await office.sync();
    expect(await allStored('flag')).toMatchObject([
      {code: 'shift_opened_twice', resolvedAt: expect.any(Number) as number},
    ]);
  },
);
