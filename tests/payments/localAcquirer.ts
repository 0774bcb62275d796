// A SNAP acquirer on loopback. It shares no code with the server, so it checks the server's signing.
import {createHash, createHmac, generateKeyPairSync, randomUUID, sign, verify} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {checksum} from 'promptparse';

const newKeys = () =>
  generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
const merchantKeys = newKeys();
const acquirerKeys = newKeys();

export const CREDENTIALS = {
  acquirerId: 'bank-uji',
  merchantId: 'TESTMID00001',
  partnerId: 'PARTNER-1',
  clientSecret: 'the-client-secret',
  privateKey: merchantKeys.privateKey,
};
/** A well-formed key that the acquirer does not know as the merchant's. */
export const STRANGERS_KEY = acquirerKeys.privateKey;
const NOTIFY_PATH = '/acquirers/bank-uji/v1.0/qr/qr-mpm-notify';

const sha256 = (body: string) => createHash('sha256').update(body).digest('hex');
const hmac = (signed: string) =>
  createHmac('sha512', CREDENTIALS.clientSecret).update(signed).digest('base64');
const idr = (amount: number) => ({value: amount.toFixed(2), currency: 'IDR'});

function payloadFor(amount: string): string {
  const tags = `00020101021226190015COM.EXAMPLE.WWW52045812530336054${String(amount.length).padStart(2, '0')}${amount}5802ID5914KOPI SENJA UJI6007BANDUNG6304`;
  return tags + checksum(tags);
}

interface Sent {
  grantType?: string;
  merchantId?: string;
  partnerReferenceNo?: string;
  originalPartnerReferenceNo?: string;
  validityPeriod?: string;
  amount?: {value: string};
}

export interface AcquirerOptions {
  signing?: 'symmetric' | 'asymmetric';
  notify?: 'rsa' | 'hmac';
  timeoutMs?: number;
  /** Further fields of its entry in the operator's list. */
  listed?: object;
}

export type LocalAcquirer = Awaited<ReturnType<typeof startAcquirer>>;

export async function startAcquirer(options: AcquirerOptions = {}) {
  const {signing = 'symmetric', notify = 'rsa', timeoutMs, listed} = options;
  const codes = new Map<string, {amount: number; status: string; validUntil?: string}>();
  const tokens = new Set<string>();
  const externalIds = new Set<unknown>();
  const requests: {path: string; headers: IncomingHttpHeaders; sent: Sent}[] = [];
  const faults = {hang: false, codeAmount: null as string | null};

  function answer(path: string, headers: IncomingHttpHeaders, body: string) {
    const sent = JSON.parse(body) as Sent;
    const timestamp = String(headers['x-timestamp']);
    const signature = String(headers['x-signature']);
    const byMerchant = (signed: string) =>
      verify(
        'sha256',
        Buffer.from(signed),
        merchantKeys.publicKey,
        Buffer.from(signature, 'base64'),
      );
    if (!/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\+07:00$/.test(timestamp))
      return {responseCode: '4000001'};

    if (path.endsWith('/access-token/b2b')) {
      const known = headers['x-client-key'] === CREDENTIALS.partnerId;
      if (!known || !byMerchant(`${CREDENTIALS.partnerId}|${timestamp}`))
        return {responseCode: '4017300'};
      if (sent.grantType !== 'client_credentials') return {responseCode: '4007302'};
      const accessToken = randomUUID();
      tokens.add(accessToken);
      return {responseCode: '2007300', accessToken, tokenType: 'Bearer', expiresIn: '900'};
    }

    const service = {generate: '47', query: '51', cancel: '77'}[path.split('qr-mpm-')[1] ?? ''];
    const token = headers.authorization?.slice('Bearer '.length) ?? '';
    if (signing === 'symmetric' && !tokens.has(token)) return {responseCode: `401${service}01`};
    const signed =
      signing === 'symmetric'
        ? signature === hmac(`POST:${path}:${token}:${sha256(body)}:${timestamp}`)
        : byMerchant(`POST:${path}:${sha256(body)}:${timestamp}`);
    if (!signed || headers['x-partner-id'] !== CREDENTIALS.partnerId || !headers['channel-id'])
      return {responseCode: `401${service}00`};
    if (externalIds.has(headers['x-external-id'])) return {responseCode: `409${service}00`};
    externalIds.add(headers['x-external-id']);
    if (sent.merchantId !== CREDENTIALS.merchantId) return {responseCode: `404${service}08`};

    if (service === '47') {
      const {partnerReferenceNo: reference = '', amount: {value = ''} = {}} = sent;
      if (!/^[A-Z0-9]{1,25}$/i.test(reference) || !/^\d+\.00$/.test(value))
        return {responseCode: '4004701'};
      codes.set(reference, {amount: Number(value), status: '03', validUntil: sent.validityPeriod});
      const qrContent = payloadFor(faults.codeAmount ?? value);
      return {responseCode: '2004700', referenceNo: `A${reference}`, qrContent};
    }
    const code = codes.get(sent.originalPartnerReferenceNo ?? '');
    if (!code) return {responseCode: `404${service}01`};
    if (service === '77' && code.status !== '00') code.status = '05';
    const state = {latestTransactionStatus: code.status, amount: idr(code.amount)};
    return {responseCode: `200${service}00`, ...state};
  }

  const server = createServer(async (request, response) => {
    const body = await text(request);
    requests.push({
      path: request.url ?? '',
      headers: request.headers,
      sent: JSON.parse(body) as Sent,
    });
    if (faults.hang) return;
    const reply = answer(request.url ?? '', request.headers, body);
    response.writeHead(Number(reply.responseCode.slice(0, 3))).end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const folder = mkdtempSync(join(tmpdir(), 'pos-acquirer-'));
  const listFile = join(folder, 'acquirers.json');
  const listing = {
    id: CREDENTIALS.acquirerId,
    name: 'Bank Uji',
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/snap`,
    signing,
    notify: {mode: notify, ...(notify === 'rsa' && {publicKey: acquirerKeys.publicKey})},
    channelId: '95221',
    timeoutMs,
    ...listed,
  };
  writeFileSync(listFile, JSON.stringify([listing]));

  return {
    /** The settings that make a server list it. */
    env: {QRIS_ACQUIRERS: listFile, QRIS_KEY: 'a-key-that-is-only-for-these-tests'},
    listing,
    codes,
    tokens,
    requests,
    faults,
    /** A guest pays, by default what the code asks. The server is not told. */
    pay(reference: string, amount?: number) {
      const code = codes.get(reference);
      if (!code) throw new Error(`No code ${reference}`);
      codes.set(reference, {amount: amount ?? code.amount, status: '00'});
    },
    /** Tells a server that a code was paid, true or not. Resolves the server's response code. */
    async notify(serverUrl: string, reference: string, amount: number, {signed = true} = {}) {
      const message = {
        originalReferenceNo: `A${reference}`,
        latestTransactionStatus: '00',
        transactionStatusDesc: 'Paid in full',
        amount: idr(amount),
      };
      const hash = sha256(JSON.stringify(message));
      const timestamp = new Date().toISOString();
      const rsa = (line: string) =>
        sign('sha256', Buffer.from(line), acquirerKeys.privateKey).toString('base64');
      const signature =
        notify === 'rsa'
          ? rsa(`POST:${NOTIFY_PATH}:${hash}:${timestamp}`)
          : hmac(`POST:${NOTIFY_PATH}:a-token:${hash}:${timestamp}`);
      const response = await fetch(serverUrl + NOTIFY_PATH, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          authorization: 'Bearer a-token',
          'x-timestamp': timestamp,
          ...(signed && {'x-signature': signature}),
        },
        body: JSON.stringify(message, null, 2),
      });
      return ((await response.json()) as {responseCode: string}).responseCode;
    },
    stop() {
      server.closeAllConnections();
      server.close();
      rmSync(folder, {recursive: true, force: true});
    },
  };
}
