export interface PaidServices {}
