import {Refusal, type QrisCredentials} from '@pos/core';
import * as z from 'zod';
import {readRecord} from '../records/read';
import type {Services} from '../services';
import {parseEnvironment} from '../settings';
import {readAcquirers, type Acquirer} from './acquirers';
import type {QrisProvider} from './provider';
import {RunningChecks} from './runningChecks';
import {SnapProvider} from './snap/snapProvider';
import {standInProvider} from './standIn';
import {keyInDataDir, Vault} from './vault';

const environment = z.object({
  QRIS_ACQUIRERS: z.string().optional(),
  QRIS_KEY: z.string().min(32, 'must be at least 32 characters').optional(),
});

/** Knows the operator's acquirers, and which provider each business uses. */
export class Gateway {
  readonly acquirers: Acquirer[];
  readonly checks = new RunningChecks();
  private readonly vault: Vault | null;
  /** Kept for their access tokens. */
  private readonly connected = new Map<string, {sealed: string; provider: SnapProvider}>();

  constructor(private readonly services: Services) {
    const {QRIS_ACQUIRERS: file, QRIS_KEY: key} = parseEnvironment(environment, services.env);
    this.acquirers = file ? readAcquirers(file) : [];
    this.vault = file ? new Vault(key ?? keyInDataDir(services.settings)) : null;
  }

  /** Checks credentials with their acquirer, and returns them encrypted. */
  async verify(businessId: string, credentials: QrisCredentials) {
    const acquirer = this.acquirers.find(({id}) => id === credentials.acquirerId);
    if (!acquirer || !this.vault) throw new Refusal('not_found', {kind: 'acquirer'});
    await new SnapProvider(acquirer, credentials, this.services.now).checkCredentials();
    return {acquirer, sealed: this.vault.seal(businessId, JSON.stringify(credentials))};
  }

  /** Undefined without an account that this server can still open and use. */
  async snapProviderOf(businessId: string): Promise<SnapProvider | undefined> {
    const {sealed} =
      (await this.services.db
        .selectFrom('qris_accounts')
        .select('sealed')
        .where('business_id', '=', businessId)
        .executeTakeFirst()) ?? {};
    const known = this.connected.get(businessId);
    if (known && known.sealed === sealed) return known.provider;
    this.connected.delete(businessId);

    const opened = sealed && this.vault?.open(businessId, sealed);
    if (!opened) return undefined;
    const credentials = JSON.parse(opened) as QrisCredentials;
    const acquirer = this.acquirers.find(({id}) => id === credentials.acquirerId);
    if (!acquirer) return undefined;
    const provider = new SnapProvider(acquirer, credentials, this.services.now);
    this.connected.set(businessId, {sealed, provider});
    return provider;
  }

  async providerOf(businessId: string): Promise<QrisProvider | undefined> {
    const {db, now} = this.services;
    const business = await readRecord(db, businessId, 'business', businessId);
    return business?.demo ? standInProvider(now) : this.snapProviderOf(businessId);
  }
}

const gateways = new WeakMap<Services, Gateway>();

/** The routes and the job of one server share one. */
export function gatewayOf(services: Services): Gateway {
  const gateway = gateways.get(services) ?? new Gateway(services);
  gateways.set(services, gateway);
  return gateway;
}
