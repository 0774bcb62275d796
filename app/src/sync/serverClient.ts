import type {Tokens, Values} from '@pos/core';

export const OFFLINE = 'offline';
export const SIGNED_OUT = 'signed_out';
export const TIMEOUT_MS = 10_000;

/** `code` is the server's error code, or `offline` when no answer came. */
export class RequestFailure extends Error {
  constructor(
    readonly code: string,
    readonly status = 0,
    readonly values: Values = {},
  ) {
    super(code);
  }
}

export interface Request {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Sent as JSON. A string is JSON already. */
  body?: unknown;
  query?: Record<string, string | number | null | undefined>;
  anonymous?: boolean;
  timeoutMs?: number;
}

export interface ClientOptions {
  baseUrl(): string;
  refreshToken(): Promise<string | null>;
  /** The token's claims are the person's current role and outlets. */
  onRefreshed?(accessToken: string): void;
  /** The server refused the refresh token, so the person has to sign in again. */
  onSignedOut?(): void;
  fetch?: typeof fetch;
}

/** Talks to the server for one person. A 401 is answered by one refresh. */
export class ServerClient {
  private accessToken: string | null = null;
  private refreshing: Promise<string> | null = null;

  constructor(private readonly options: ClientOptions) {}

  async request<T>(request: Request): Promise<T> {
    if (request.anonymous) return this.send(request, null);
    const token = this.accessToken ?? (await this.refresh());
    try {
      return await this.send(request, token);
    } catch (error) {
      if (!(error instanceof RequestFailure && error.status === 401)) throw error;
      return this.send(request, await this.refresh());
    }
  }

  /** Concurrent callers share one refresh. One that gets no answer means offline, not signed out. */
  refresh(): Promise<string> {
    this.refreshing ??= this.renew().finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  private async renew(): Promise<string> {
    this.accessToken = null;
    try {
      const refreshToken = await this.options.refreshToken();
      if (!refreshToken) throw new RequestFailure(SIGNED_OUT, 401);
      const tokens = await this.send<Tokens>(
        {method: 'POST', path: '/auth/refresh', body: {refreshToken}},
        null,
      );
      this.options.onRefreshed?.(tokens.accessToken);
      return (this.accessToken = tokens.accessToken);
    } catch (error) {
      if (error instanceof RequestFailure && error.code === SIGNED_OUT)
        this.options.onSignedOut?.();
      throw error;
    }
  }

  private async send<T>(
    {path, method = 'GET', body, query = {}, timeoutMs = TIMEOUT_MS}: Request,
    token: string | null,
  ) {
    const search = Object.entries(query).flatMap(([name, value]) =>
      value === null || value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
    );
    const url = this.options.baseUrl() + path + (search.length > 0 ? `?${search.join('&')}` : '');
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    let status: number;
    let reply: {error?: {code: string; values?: Values}};
    try {
      const response = await (this.options.fetch ?? fetch)(url, {
        method,
        headers: {
          ...(token && {authorization: `Bearer ${token}`}),
          ...(body !== undefined && {'content-type': 'application/json'}),
        },
        body: typeof body === 'string' ? body : JSON.stringify(body),
        signal: abort.signal,
      });
      status = response.status;
      // A success that is not JSON came from something in between, such as a Wi-Fi sign-in page.
      reply = (await (response.ok
        ? response.json()
        : response.json().catch(() => ({})))) as typeof reply;
    } catch {
      throw new RequestFailure(OFFLINE);
    } finally {
      clearTimeout(timer);
    }
    if (status >= 400)
      throw new RequestFailure(reply.error?.code ?? 'server_fault', status, reply.error?.values);
    return reply as T;
  }
}
