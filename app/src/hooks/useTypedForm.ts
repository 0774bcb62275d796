import {zodResolver} from '@hookform/resolvers/zod';
import {field, parsePercent, parseQuantity, parseRupiah} from '@pos/core';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import * as z from 'zod';
import type {TextKey} from '../i18n/allTexts';
import {translate} from '../i18n/useText';

function messageFor(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_small') {
    if (issue.origin === 'number') return translate('invalid.tooSmall');
    return issue.minimum === 1
      ? translate('invalid.required')
      : translate('invalid.tooShort', {limit: Number(issue.minimum)});
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string'
      ? translate('invalid.tooLong', {limit: Number(issue.maximum)})
      : translate('invalid.tooLarge');
  }
  if (issue.input === '' || issue.input === null) return translate('invalid.required');
  return translate(
    issue.code === 'invalid_format' && issue.format === 'email' ? 'invalid.email' : 'invalid.other',
  );
}

/** A form checked by the same schemas as the server, with messages in the user's language. */
export function useTypedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, {error: messageFor}),
    defaultValues,
  });
}

const typedNumber =
  (parse: (typed: string) => number | null, problem: TextKey) =>
  (rule: z.ZodType<number, number>) =>
    z
      .string()
      .transform((typed, context) => {
        const value = parse(typed);
        if (value === null)
          context.addIssue(translate(typed.trim() === '' ? 'invalid.required' : problem));
        return value ?? z.NEVER;
      })
      .pipe(rule);

/** Text as people type it, read as a number and then held to a rule from `core`. */
export const typedMoney = typedNumber(parseRupiah, 'invalid.money');
export const typedQuantity = typedNumber(parseQuantity, 'invalid.quantity');
export const typedPercent = typedNumber(parsePercent, 'invalid.percent')(field.basisPoints);

/** A field that may be left blank, which reads as null. */
export const orBlank = <T>(schema: z.ZodType<T, string>) =>
  z
    .string()
    .transform(typed => (typed.trim() === '' ? null : typed))
    .pipe(schema.nullable());
