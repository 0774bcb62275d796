import {issueVouchers} from './issueVouchers';
import {saveFee} from './saveFee';
import {savePromotion} from './savePromotion';

export const offerOperations = {
  'promotion.save': savePromotion,
  'fee.save': saveFee,
  'vouchers.issue': issueVouchers,
};
