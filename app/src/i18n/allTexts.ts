import {businessTexts} from './texts/business';
import {commonTexts} from './texts/common';
import {memberTexts} from './texts/members';
import {offerTexts} from './texts/offers';
import {orderTexts} from './texts/order';
import {paymentTexts} from './texts/payment';
import {privacyTexts} from './texts/privacy';
import {productTexts} from './texts/products';
import {reportTexts} from './texts/reports';
import {saleTexts} from './texts/sales';
import {sellerTexts} from './texts/seller';
import {shellTexts} from './texts/shell';
import {shopTexts} from './texts/shop';
import {stockTexts} from './texts/stock';
import {syncTexts} from './texts/sync';
import {tableTexts} from './texts/tables';

export const ALL_TEXTS = {
  ...businessTexts,
  ...commonTexts,
  ...memberTexts,
  ...offerTexts,
  ...orderTexts,
  ...paymentTexts,
  ...privacyTexts,
  ...productTexts,
  ...reportTexts,
  ...saleTexts,
  ...sellerTexts,
  ...shellTexts,
  ...shopTexts,
  ...stockTexts,
  ...syncTexts,
  ...tableTexts,
};

export type TextKey = keyof typeof ALL_TEXTS;
