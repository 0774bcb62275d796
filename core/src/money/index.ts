export * from './arithmetic';
export * from './priceOrder';
export * from './text';
