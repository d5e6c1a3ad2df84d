export interface SyncServices {}
