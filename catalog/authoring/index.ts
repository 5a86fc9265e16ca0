export type { Color } from '../data/colorSpecs';
export { BRICK_HEIGHT_PLATES } from '../data/dimensions';
export * from './fills';
export * from './parts';
export * from './roofs';
export { createAxle, createPin, createWheels } from './sideParts';
export * from './steps';
export * from './transforms';
export type * from './types';
