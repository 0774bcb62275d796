// What the people in the shop would have written on paper. It uses none of the product's code.

const FUTURE_AFTER_MS = 5 * 60_000;

export interface SoldLine {
  id: string;
  variantId: string;
  units: number;
  unitPrice: number;
}

export interface TalliedSale {
  id: string;
  outletId: string;
  shiftId: string;
  total: number;
  lines: SoldLine[];
  /** The member's number, with what the sale did to their balance. */
  phone: string | null;
  earned: number;
  redeemed: number;
  /** How it may be taken back. One way for each sale makes racing tills agree on the outcome. */
  reversal: 'void' | 'restock' | 'waste';
}

interface StockEvent {
  operationId: string;
  at: number;
  shelf: string;
  units: number;
  isCount: boolean;
}

const add = (sums: Map<string, number>, key: string, amount: number) =>
  sums.set(key, (sums.get(key) ?? 0) + amount);

export const shelfOf = (outletId: string, variantId: string) => `${outletId}:${variantId}`;

export class Tally {
  readonly sales = new Map<string, TalliedSale>();
  readonly cash = new Map<string, number>();
  /** When the server first applied each operation. */
  arrivals = new Map<string, number>();
  private readonly seenOnce = new Set<string>();
  private readonly stockEvents: StockEvent[] = [];
  private readonly unitsBack = new Map<string, number>();
  private readonly adjustments = new Map<string, number>();

  /** Cash with a `token` moves once, however many tills speak of it. */
  moveCash(shiftId: string, amount: number, token?: string): void {
    if (token && this.seenOnce.has(token)) return;
    if (token) this.seenOnce.add(token);
    add(this.cash, shiftId, amount);
  }

  moveStock(event: StockEvent): void {
    this.stockEvents.push(event);
  }

  takeBack(lineKey: string, units: number): void {
    add(this.unitsBack, lineKey, units);
  }

  adjustPoints(phone: string, delta: number): void {
    add(this.adjustments, phone, delta);
  }

  salesIn(shiftId: string): number {
    return [...this.sales.values()].filter(sale => sale.shiftId === shiftId).length;
  }

  /** The latest count plus what moved after it, in units. */
  stock(): Map<string, number> {
    const stock = new Map<string, number>();
    const timeOf = ({operationId, at}: StockEvent) => {
      const arrival = this.arrivals.get(operationId) ?? Infinity;
      return at > arrival + FUTURE_AFTER_MS ? arrival : at;
    };
    for (const event of [...this.stockEvents].sort((a, b) => timeOf(a) - timeOf(b))) {
      if (event.isCount) stock.set(event.shelf, event.units);
      else add(stock, event.shelf, event.units);
    }
    for (const sale of this.sales.values()) {
      for (const line of sale.reversal === 'waste' ? [] : sale.lines)
        add(stock, shelfOf(sale.outletId, line.variantId), this.backOf(sale, line));
    }
    return stock;
  }

  points(rupiahPerPoint: number): Map<string, number> {
    const points = new Map(this.adjustments);
    for (const sale of this.sales.values()) {
      if (!sale.phone) continue;
      const refunded = sale.lines.reduce(
        (sum, line) => sum + this.backOf(sale, line) * line.unitPrice,
        0,
      );
      const voided = sale.reversal === 'void' && refunded > 0;
      if (!voided) add(points, sale.phone, sale.earned - sale.redeemed - refunded / rupiahPerPoint);
    }
    return points;
  }

  private backOf(sale: TalliedSale, line: SoldLine): number {
    return Math.min(line.units, this.unitsBack.get(`${sale.id}/${line.id}`) ?? 0);
  }
}
