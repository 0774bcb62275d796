export type Values = Record<string, string | number | null>;

/** A reason in a form that the app can translate. */
export interface Reason {
  code: string;
  values: Values;
}

export class Refusal extends Error implements Reason {
  constructor(
    readonly code: string,
    readonly values: Values = {},
  ) {
    super(describeReason({code, values}));
  }
}

/** The operation is sound, but a record it builds on has not arrived. It stays pending. */
export class NotYet extends Refusal {}

export function describeReason({code, values}: Reason): string {
  const details = Object.entries(values).map(([name, value]) => `${name}: ${value}`);
  return code.replaceAll('_', ' ') + (details.length > 0 ? ` (${details.join(', ')})` : '');
}
