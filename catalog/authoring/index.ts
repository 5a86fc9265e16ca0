export type { Color } from '../data/colorSpecs';
export * from './fills';
export * from './parts';
export * from './roofs';
export { axle, pin, wheel } from './sideParts';
export { splitSteps, stage, step, type StepWords, translateSteps } from './steps';
export * from './transforms';
export type * from './types';
