import {
  formatDateTime,
  formatPhone,
  formatQuantity,
  type CsvCell,
  type CustomerSummary,
  type Language,
  type OrderLine,
  type Outlet,
} from '@pos/core';
import type {Customer} from './findCustomer';

export function summaryOf({own}: Customer): CustomerSummary {
  const member = own.member.find(({aliasOf}) => aliasOf === null);
  const days = own.sale.map(sale => sale.day).sort();
  return {
    member: member ? {name: member.name, points: member.points} : null,
    names: [...new Set(own.contact.map(contact => contact.name).filter(Boolean))],
    purchases: own.sale.length,
    lastPurchaseOn: days.at(-1) ?? null,
    orders: own.order.length,
    openOrders: own.order.filter(order => order.closedOn === null).length,
  };
}

const WORDS = {
  en: {
    header: ['What', 'When', 'Outlet', 'Details', 'Rupiah', 'Points'],
    member: 'Membership',
    contact: 'Contact details',
    order: 'Order',
    sale: 'Purchase',
    refund: 'Refund',
    points: 'Points',
  },
  id: {
    header: ['Jenis', 'Waktu', 'Outlet', 'Rincian', 'Rupiah', 'Poin'],
    member: 'Keanggotaan',
    contact: 'Data kontak',
    order: 'Pesanan',
    sale: 'Pembelian',
    refund: 'Pengembalian dana',
    points: 'Poin',
  },
};

const describeLines = (lines: OrderLine[]) =>
  lines.map(({qtyMilli, name, variantName, note}) =>
    [`${formatQuantity(qtyMilli)} ×`, name, variantName, note && `(${note})`]
      .filter(Boolean)
      .join(' '),
  );

/** The customer's own data as a table. It holds no costs, and nothing of anyone else. */
export function copyOf({own}: Customer, outlets: Outlet[], language: Language): CsvCell[][] {
  const words = WORDS[language];
  const row = (
    what: string,
    {at, outletId}: {at: number; outletId?: string},
    details: (string | undefined)[],
    {rupiah, points}: {rupiah?: number; points?: number} = {},
  ): CsvCell[] => {
    const outlet = outlets.find(({id}) => id === outletId);
    const when = formatDateTime(at, outlet?.timeZone ?? 'WIB', language);
    const text = details.filter(Boolean).join('; ');
    return [what, when, outlet?.name ?? '', text, rupiah ?? null, points ?? null];
  };
  const contacts = new Map(own.contact.map(contact => [contact.id, contact]));

  return [
    words.header,
    ...own.member
      .filter(member => member.aliasOf === null)
      .map(({joinedAt, name, phone, points}) =>
        row(words.member, {at: joinedAt}, [name, formatPhone(phone)], {points}),
      ),
    ...own.order.flatMap(({id, outletId, createdAt: at, lines, outcome}) => {
      const contact = contacts.get(id);
      const given = contact ? [contact.name, contact.phone, contact.address] : [];
      return [
        ...(given.some(Boolean) ? [row(words.contact, {at, outletId}, given)] : []),
        ...(outcome === 'paid' ? [] : [row(words.order, {at, outletId}, describeLines(lines))]),
      ];
    }),
    ...own.sale.map(sale =>
      row(words.sale, sale, [sale.receiptNo, ...describeLines(sale.lines), sale.voided?.reason], {
        rupiah: sale.voided ? 0 : sale.total,
      }),
    ),
    ...own.refund.map(refund =>
      row(words.refund, refund, [refund.receiptNo, ...describeLines(refund.lines), refund.reason], {
        rupiah: -refund.total,
      }),
    ),
    ...own.pointEntry.map(entry => row(words.points, entry, [entry.reason], {points: entry.delta})),
  ];
}
