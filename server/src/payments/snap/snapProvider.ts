import {createPrivateKey, randomInt, type KeyObject} from 'node:crypto';
import {parseQris, Refusal, type QrisCredentials} from '@pos/core';
import {needsSecret, type Acquirer} from '../acquirers';
import {
  ProviderFailure,
  type CodeRequest,
  type IssuedCode,
  type QrisProvider,
  type Verdict,
} from '../provider';
import {replySchema, snapAmount, type Reply} from './messages';
import {isHmacOf, signHmac, signRsa, snapTimestamp, stringToSign} from './signatures';

type Service = keyof Acquirer['extraFields'];

const TOKEN_MARGIN_MS = 30_000;
const STALE_TOKEN = /^401\d\d0[13]$/;
const WRONG_CREDENTIALS = /^(401|404\d\d08|403\d\d01)/;
const ENDINGS: Record<string, 'failed' | 'expired'> = {
  '04': 'failed',
  '05': 'failed',
  '06': 'failed',
  '08': 'expired',
  '09': 'failed',
};

const randomDigits = (count: number) => Array.from({length: count}, () => randomInt(10)).join('');

function readPrivateKey(pem: string): KeyObject {
  try {
    const key = createPrivateKey(pem);
    if (key.asymmetricKeyType === 'rsa') return key;
  } catch {
    // Refused below, like a key of the wrong kind.
  }
  throw new Refusal('qris_bad_private_key');
}

function requireSuccess(reply: Reply): Reply {
  const {responseCode} = reply;
  if (responseCode.startsWith('200')) return reply;
  if (WRONG_CREDENTIALS.test(responseCode))
    throw new ProviderFailure('qris_credentials_refused', responseCode);
  const refused = responseCode.startsWith('40');
  throw new ProviderFailure(
    refused ? 'qris_provider_refused' : 'qris_provider_unavailable',
    responseCode,
  );
}

function isCodeFor(payload: string, amount: number): boolean {
  try {
    return (parseQris(payload).amount ?? amount) === amount;
  } catch {
    return false;
  }
}

/** QRIS MPM over SNAP, Bank Indonesia's open payment API, for one merchant at one acquirer. */
export class SnapProvider implements QrisProvider {
  readonly acquirerId: string;
  readonly maxAmount: number;
  private readonly privateKey: KeyObject;
  private token: {value: string; goodUntil: number} | null = null;

  constructor(
    private readonly acquirer: Acquirer,
    private readonly credentials: QrisCredentials,
    private readonly now: () => number,
  ) {
    if (needsSecret(acquirer) && !credentials.clientSecret)
      throw new Refusal('malformed', {field: 'clientSecret'});
    this.acquirerId = acquirer.id;
    this.maxAmount = acquirer.maxAmount;
    this.privateKey = readPrivateKey(credentials.privateKey);
  }

  async create({reference, amount, expiresAt}: CodeRequest) {
    const {storeId, terminalId} = this.credentials;
    const {qrContent, referenceNo} = requireSuccess(
      await this.call('generate', {
        partnerReferenceNo: reference,
        amount: snapAmount(amount),
        validityPeriod: snapTimestamp(expiresAt + this.acquirer.validityMarginSeconds * 1000),
        ...(storeId && {storeId}),
        ...(terminalId && {terminalId}),
      }),
    );
    if (!qrContent || !isCodeFor(qrContent, amount))
      throw new ProviderFailure('qris_provider_unavailable', 'the code is not for this amount');
    return {payload: qrContent, providerRef: referenceNo || null};
  }

  async query(code: IssuedCode): Promise<Verdict> {
    const reply = requireSuccess(await this.ask(code));
    if ((reply.originalPartnerReferenceNo || code.reference) !== code.reference)
      throw new ProviderFailure('qris_provider_unavailable', 'the answer is about another code');
    const status = reply.latestTransactionStatus ?? '';
    if (status === '00') return {status: 'paid', amount: reply.amount ?? null};
    return {status: ENDINGS[status] ?? 'pending'};
  }

  async cancel(code: IssuedCode): Promise<void> {
    if (this.acquirer.paths.cancel === null) return;
    requireSuccess(await this.call('cancel', {...referencesOf(code), reason: 'Not paid'}));
  }

  /** Asks about a code that does not exist: any answer but "who are you?" proves the credentials. */
  async checkCredentials(): Promise<void> {
    const reply = await this.ask({reference: randomDigits(24), providerRef: null});
    if (WRONG_CREDENTIALS.test(reply.responseCode) || !reply.responseCode.startsWith('40'))
      requireSuccess(reply);
  }

  signedWithSecret(text: string, signature: string): boolean {
    return isHmacOf(text, this.credentials.clientSecret, signature);
  }

  private ask(code: Pick<IssuedCode, 'reference' | 'providerRef'>) {
    return this.call('query', {...referencesOf(code), serviceCode: '47'});
  }

  /** One deadline covers the token, the call and its one repeat with a new token. */
  private async call(service: Service, fields: Record<string, unknown>): Promise<Reply> {
    const {acquirer, credentials} = this;
    const signal = AbortSignal.timeout(acquirer.timeoutMs);
    const url = new URL(acquirer.baseUrl + acquirer.paths[service]);
    const {merchantId, partnerId, clientSecret} = credentials;
    const body = JSON.stringify({...fields, merchantId, ...acquirer.extraFields[service]});
    const {partnerReferenceNo: ownId} = acquirer.externalId === 'reference' ? fields : {};

    const attempt = async () => {
      const token = acquirer.signing === 'symmetric' ? await this.accessToken(signal) : undefined;
      const timestamp = snapTimestamp(this.now());
      const text = stringToSign({path: url.pathname, token, body, timestamp});
      return this.post(url, body, signal, {
        'X-TIMESTAMP': timestamp,
        'X-SIGNATURE': token ? signHmac(text, clientSecret) : signRsa(text, this.privateKey),
        'X-PARTNER-ID': partnerId,
        'X-EXTERNAL-ID': String(ownId ?? randomDigits(32)),
        'CHANNEL-ID': acquirer.channelId,
        ...(token && {Authorization: `Bearer ${token}`}),
      });
    };
    const reply = await attempt();
    if (!STALE_TOKEN.test(reply.responseCode)) return reply;
    this.token = null;
    return attempt();
  }

  private async accessToken(signal: AbortSignal): Promise<string> {
    if (this.token && this.token.goodUntil > this.now()) return this.token.value;
    const clientKey = this.credentials.clientKey || this.credentials.partnerId;
    const timestamp = snapTimestamp(this.now());
    const url = new URL(this.acquirer.baseUrl + this.acquirer.paths.token);
    const {accessToken, expiresIn} = requireSuccess(
      await this.post(url, JSON.stringify({grantType: 'client_credentials'}), signal, {
        'X-TIMESTAMP': timestamp,
        'X-CLIENT-KEY': clientKey,
        'X-SIGNATURE': signRsa(`${clientKey}|${timestamp}`, this.privateKey),
      }),
    );
    if (!accessToken) throw new ProviderFailure('qris_provider_unavailable', 'no access token');
    this.token = {value: accessToken, goodUntil: this.now() + expiresIn * 1000 - TOKEN_MARGIN_MS};
    return accessToken;
  }

  private async post(url: URL, body: string, signal: AbortSignal, headers: Record<string, string>) {
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {...this.acquirer.headers, ...headers, 'Content-Type': 'application/json'},
        body,
        signal,
        redirect: 'error',
      });
      return replySchema.parse(await response.json());
    } catch (error) {
      throw new ProviderFailure('qris_provider_unavailable', (error as Error).name);
    }
  }
}

const referencesOf = ({reference, providerRef}: Pick<IssuedCode, 'reference' | 'providerRef'>) => ({
  originalPartnerReferenceNo: reference,
  ...(providerRef && {originalReferenceNo: providerRef}),
});
