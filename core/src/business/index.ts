export * from './accounts';
export * from './codes';
export * from './devices';
export * from './foundBusiness';
export {differsAt, MOST_PRODUCTS_PER_COPY} from './operations/copyOutletPrices';
export * from './permissions';
export * from './records';
