import {phoneMark, type Erasure} from '@pos/core';
import {expect, test} from 'vitest';
import {newCart} from '../src/features/cart';
import {
  businessWiped,
  customersErased,
  forgetInCart,
  forgetPrintJobs,
  forgetStockDrafts,
} from '../src/features/holdings';
import {printingSlice} from '../src/features/printing';

const wiped = businessWiped({
  businessId: 'senja',
  serverUrl: 'https://pos.example.com',
  deviceId: 'till',
  outletIds: ['braga'],
  personIds: [],
});

test('a wipe clears the cart, print jobs and drafts of that business, and of no other', () => {
  const contact = {name: 'Dewi', phone: '', address: ''};
  expect(forgetInCart(newCart({outletId: 'braga', contact}), wiped).contact).toBeNull();
  expect(forgetInCart(newCart({outletId: 'dago', contact}), wiped).contact).toEqual(contact);

  const job = {id: '1', at: 0, what: {kind: 'shift', shiftId: '1'}, fault: null} as const;
  const jobs = ['senja', 'pagi'].map(businessId => ({...job, businessId}));
  expect(forgetPrintJobs({...printingSlice.getInitialState(), jobs}, wiped).jobs).toEqual([
    jobs[1],
  ]);

  const draft = {id: '1', note: '', toOutletId: null, lines: []};
  const drafts = {'braga/take': draft, 'dago/take': draft};
  expect(forgetStockDrafts({drafts}, wiped).drafts).toEqual({'dago/take': draft});
});

test('an erasure blanks the cart of that customer, however the number was typed', () => {
  const erasure: Erasure = {
    id: '1',
    at: 1,
    ids: ['dewi'],
    phoneMarks: [phoneMark('6281299887766') ?? ''],
  };
  const erased = customersErased([erasure]);
  const after = (phone: string, memberId: string | null = null) => {
    const cart = newCart({
      outletId: 'braga',
      terms: {memberId},
      contact: {name: 'Ibu', phone, address: 'Jalan Braga 5'},
      change: {line: {note: 'Pagar hijau', qtyMilli: 2000}},
    });
    const {contact, change} = forgetInCart(cart, erased);
    return [contact?.address, change.line];
  };
  const blanked = ['', {note: '', qtyMilli: 2000}];
  expect(after('0812-9988-7766')).toEqual(blanked);
  expect(after('', 'dewi')).toEqual(blanked);
  expect(after('0812-1122-3344')).toEqual(['Jalan Braga 5', {note: 'Pagar hijau', qtyMilli: 2000}]);
});
