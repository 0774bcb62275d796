export {nextStepsOf, type SellerStep} from './operations/advanceOrder';
export * from './records';
