import type { Logger } from '../../src/services/logger';

interface LoggedError {
  operationName: string;
  error: unknown;
}

export function createFakeLogger(): Logger & { errors: LoggedError[] } {
  const errors: LoggedError[] = [];
  return {
    errors,
    logError(operationName, error) {
      errors.push({ operationName, error });
    },
  };
}
