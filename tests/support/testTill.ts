import {randomUUID} from 'node:crypto';
import {
  levelsInOrder,
  mustGet,
  newLine,
  ONE_UNIT,
  priceOf,
  stockId,
  unitPrice,
  type Intent,
  type OperationData,
  type OperationKind,
  type OrderLine,
  type Payment,
  type Product,
  type Terms,
} from '@pos/core';
import {DeviceStore} from '../../app/src/sync/deviceStore';
import {ServerClient} from '../../app/src/sync/serverClient';
import {SyncLoop} from '../../app/src/sync/syncLoop';
import {signIn, type SignIn} from './accounts';
import {FaultSwitch} from './faultSwitch';
import {MemoryStorage} from './memoryStorage';

export interface TillOptions {
  clock?: () => number;
  timeoutMs?: number;
  storage?: MemoryStorage;
  network?: FaultSwitch;
  deviceKey?: string;
}

export interface SaleOptions extends Partial<
  Omit<OperationData<'sale.complete'>, 'terms' | 'payments' | 'lines'>
> {
  id?: string;
  terms?: Partial<Terms>;
  /** Exact cash by default. Ids and the shift are filled in. */
  payments?: (Partial<Payment> & Pick<Payment, 'tender' | 'amount'>)[];
}

/** The app's real store and sync loop, without screens. It syncs only when told to. */
export class TestTill {
  store!: DeviceStore;
  loop!: SyncLoop;
  client!: ServerClient;
  signedOut = false;
  readonly storage: MemoryStorage;
  readonly network: FaultSwitch;

  private constructor(
    public url: string,
    public person: SignIn,
    public outletId: string,
    public terminalId: string,
    private readonly options: TillOptions,
  ) {
    this.storage = options.storage ?? new MemoryStorage();
    this.network = options.network ?? new FaultSwitch();
  }

  static async open(
    url: string,
    who: {email: string; outletId: string; terminalId: string},
    options: TillOptions = {},
  ) {
    const till = new TestTill(
      url,
      await signIn(url, who.email, options.deviceKey),
      who.outletId,
      who.terminalId,
      options,
    );
    await till.restart();
    await till.sync();
    return till;
  }

  /** Forgets everything that is not in storage. */
  async restart(): Promise<void> {
    const {businessId, deviceId} = this.person;
    this.store = await DeviceStore.open({
      storage: this.storage,
      businessId: businessId ?? '',
      deviceId,
      clock: this.options.clock,
    });
    this.client = new ServerClient({
      baseUrl: () => this.url,
      refreshToken: async () => this.person.refreshToken,
      onSignedOut: () => void (this.signedOut = true),
      fetch: this.network.fetch,
    });
    this.loop = new SyncLoop({
      store: this.store,
      client: () => this.client,
      outletId: () => this.outletId,
      timeoutMs: this.options.timeoutMs ?? 60_000,
    });
  }

  /** Someone signs in on this same device. */
  async signInAs(email: string): Promise<void> {
    this.person = await signIn(this.url, email, this.person.deviceKey);
    this.signedOut = false;
    await this.restart();
  }

  async sync() {
    await this.loop.sync();
    return this.loop.status;
  }

  /** Makes one operation, and returns its id. */
  async do<K extends OperationKind>(
    kind: K,
    data: OperationData<K>,
    id: string = randomUUID(),
  ): Promise<string> {
    await this.store.submit(this.person.sub, [{id, kind, data} as Intent]);
    return id;
  }

  get firstLevelId(): string {
    return levelsInOrder(this.store.list('priceLevel'))[0]?.id ?? '';
  }

  get shiftId(): string {
    return (
      this.store.list('shift').find(shift => shift.deviceId === this.person.deviceId)?.id ??
      randomUUID()
    );
  }

  async addProduct(
    name: string,
    price: number,
    changes: OperationData<'product.save'>['changes'] = {},
  ): Promise<Product> {
    const id = randomUUID();
    await this.do('product.save', {
      id,
      changes: {name, tracked: true, ...changes},
      variants: [{id: randomUUID()}],
      prices: [{levelId: this.firstLevelId, price}],
    });
    return mustGet(this.store, 'product', id);
  }

  openShift(openingCash = 100_000): Promise<string> {
    return this.do('shift.open', {terminalId: this.terminalId, openingCash});
  }

  /** In whole units, of the product's first variant. */
  stockOf(product: Product): number {
    return (
      (this.store.get('stock', stockId(this.outletId, product.variants[0]?.id ?? ''))?.qtyMilli ??
        0) / ONE_UNIT
    );
  }

  line(product: Product, quantity = 1): OrderLine {
    const [variant] = product.variants;
    const price =
      variant &&
      unitPrice(product, variant, {
        outletId: this.outletId,
        levelId: this.firstLevelId,
        firstLevelId: this.firstLevelId,
      });
    if (!variant || typeof price !== 'number') throw new Error(`${product.name} has no price`);
    const category = this.store.get('category', product.categoryId ?? '');
    return newLine(
      {product, variant, category},
      {id: randomUUID(), qtyMilli: Math.round(quantity * ONE_UNIT), unitPrice: price},
    );
  }

  terms(changes: Partial<Terms> = {}): Terms {
    return {
      type: 'takeaway',
      priceLevelId: this.firstLevelId,
      memberId: null,
      promotion: null,
      voucher: null,
      fees: [],
      taxBps: 0,
      taxLabel: '',
      ...changes,
    };
  }

  saleData(lines: OrderLine[], {id, ...options}: SaleOptions = {}): OperationData<'sale.complete'> {
    const terms = this.terms(options.terms);
    const {total} = priceOf({terms, lines});
    const {terminalId, shiftId} = this;
    const tenders =
      options.payments ?? (total > 0 ? [{tender: 'cash' as const, amount: total}] : []);
    const payments = tenders.map(payment => ({id: randomUUID(), shiftId, ...payment}));
    return {
      orderId: randomUUID(),
      terminalId,
      shiftId,
      receiptNo: 'unnumbered',
      total,
      ...options,
      terms,
      lines,
      payments,
    };
  }

  /** Completes a sale, and returns its id. */
  async sell(lines: OrderLine[], options: SaleOptions = {}): Promise<string> {
    const {id = randomUUID()} = options;
    const data = this.saleData(lines, options);
    await this.store.submit(this.person.sub, nextReceiptNo => [
      {id, kind: 'sale.complete', data: {...data, receiptNo: nextReceiptNo()}},
    ]);
    return id;
  }
}
