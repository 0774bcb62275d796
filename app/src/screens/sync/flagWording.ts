import {formatDateTime, formatRupiah, type Flag, type Language, type Reader} from '@pos/core';
import type {TextKey} from '../../i18n/allTexts';
import {translate} from '../../i18n/useText';
import {isTextKey, operationLabel} from './operationLabel';

const textOr = (key: string, fallback: TextKey) => (isTextKey(key) ? key : fallback);

export const staffName = (books: Reader, id: unknown) =>
  books.get('staff', String(id))?.name ?? translate('inbox.someone');

/** A flag in plain words. A code from a newer release gets general ones. */
export function flagWording(flag: Flag, books: Reader, language: Language) {
  const {code, values} = flag;
  const zone = books.get('outlet', flag.outletId)?.timeZone ?? 'WIB';
  const money = (amount: unknown) => (typeof amount === 'number' ? formatRupiah(amount) : '–');
  const shown = {
    code,
    ...values,
    amount: money(values.amount),
    received: money(values.received),
    reference: values.reference ?? values.providerRef ?? '–',
    author: staffName(books, flag.authorId),
    deliverer: staffName(books, values.delivererId),
    member: books.get('member', String(values.memberId))?.name || translate('inbox.aMember'),
    work: operationLabel(String(values.kind)),
    tender: translate(textOr(`tender.${values.tender}`, 'common.none')),
    claimedAt: formatDateTime(Number(values.claimedAt ?? 0), zone, language),
  };
  return {
    title: translate(textOr(`flag.${code}.title`, 'flag.other.title')),
    story: translate(textOr(`flag.${code}.story`, 'flag.other.story'), shown),
    /** The label of the button that lets things stand as they are. */
    settle: translate(textOr(`flag.${code}.settle`, 'flag.other.settle')),
  };
}
