import * as z from 'zod';
import {mustGet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {MOST_VOUCHERS_PER_BATCH} from '../records';

/** The batch takes the operation's id. */
export const issueVouchers = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['manage', 'crm'],
  schema: z.object({
    promotionId: field.id,
    expiresOn: field.day,
    codes: z.array(field.code.toUpperCase()).min(1).max(MOST_VOUCHERS_PER_BATCH),
    memberId: field.id.optional(),
  }),
  reads: ({data}) => [
    keyOf('promotion', data.promotionId),
    ...data.codes.map(code => keyOf('voucher', code)),
  ],
  effect({id: batchId, data: {codes, ...terms}}, books) {
    const promotion = mustGet(books, 'promotion', terms.promotionId);
    if (!promotion.needsVoucher) throw new Refusal('not_a_voucher_promotion');
    for (const code of codes) {
      if (books.get('voucher', code)) throw new Refusal('voucher_code_taken', {code});
      books.put('voucher', {...terms, id: code, batchId, usedSaleId: null});
    }
  },
});
