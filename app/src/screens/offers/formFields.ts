import {
  field,
  formatPercent,
  groupThousands,
  parsePercent,
  parseRupiah,
  type Rate,
} from '@pos/core';
import * as z from 'zod';
import {translate} from '../../i18n/useText';

/** A whole number, which may be typed with thousands separators. */
export const typedCount = (rule: z.ZodType<number, number>) =>
  z
    .string()
    .transform((typed, context) => {
      const value = parseRupiah(typed);
      if (value === null) context.addIssue(translate('offers.invalidCount'));
      return value ?? z.NEVER;
    })
    .pipe(rule);

/** A form's `rate`, whose text is read as a percentage or as rupiah. */
export const typedRate = z
  .object({kind: field.rate.shape.kind, value: z.string()})
  .transform(({kind, value}, context) => {
    const parse = kind === 'pct' ? parsePercent : parseRupiah;
    const rate = field.rate.safeParse({kind, value: parse(value)});
    if (rate.success) return rate.data;
    const message = translate(kind === 'pct' ? 'invalid.percent' : 'invalid.money');
    context.addIssue({code: 'custom', path: ['value'], message});
    return z.NEVER;
  });

export const rateAsTyped = (rate: Rate | undefined): z.input<typeof typedRate> => {
  if (!rate) return {kind: 'pct', value: ''};
  const {kind, value} = rate;
  return {
    kind,
    value: kind === 'pct' ? formatPercent(value).replace('%', '') : groupThousands(value),
  };
};

/** A kind and its value travel together, or two people's edits could turn Rp5.000 into 50%. */
export const wholeRate = <Changes extends Partial<Rate>>(changes: Changes, rate: Rate) =>
  'kind' in changes || 'value' in changes ? {...changes, ...rate} : changes;
