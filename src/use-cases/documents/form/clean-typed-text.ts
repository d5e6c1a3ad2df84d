export { keepsFullNumber } from './keeps-full-number';
export type { Readings } from './readings';
