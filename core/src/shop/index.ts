export * from './checkout';
export * from './guestOrder';
export * from './links';
export {nextStepsOf, type SellerStep} from './operations/advanceOrder';
export * from './records';
export * from './storefront';
