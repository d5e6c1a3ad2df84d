import type { Logger } from '../services/logger';

export const platformLogger: Logger = {
  logError(operationName, error) {
    console.warn(`${operationName} failed with ${error instanceof Error ? error.name : typeof error}`);
  },
};
