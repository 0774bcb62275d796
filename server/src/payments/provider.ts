export interface CodeRequest {
  /** Ours: at most 25 letters and digits. */
  reference: string;
  amount: number;
  expiresAt: number;
}

export interface IssuedCode {
  reference: string;
  /** The provider's own, where it gives one. */
  providerRef: string | null;
  amount: number;
  at: number;
  /** Whether the till still waits for it. */
  live: boolean;
}

export type Verdict =
  | {status: 'pending' | 'failed' | 'expired'}
  /** `amount` is null when the provider gave none in whole rupiah. */
  | {status: 'paid'; amount: number | null};

/** Makes dynamic codes and says whether they were paid. Any call may throw `ProviderFailure`. */
export interface QrisProvider {
  acquirerId: string;
  maxAmount: number;
  create(request: CodeRequest): Promise<{payload: string; providerRef: string | null}>;
  query(code: IssuedCode): Promise<Verdict>;
  cancel(code: IssuedCode): Promise<void>;
}

/** `detail` is for the operator's log, and holds no credential. */
export class ProviderFailure extends Error {
  constructor(
    readonly code:
      'qris_provider_unavailable' | 'qris_credentials_refused' | 'qris_provider_refused',
    detail: string,
  ) {
    super(detail);
  }
}

/** Bank Indonesia's cap on one QRIS payment. */
export const QRIS_CAP = 10_000_000;
