import type { AuthenticationResult, Authenticator } from '../src/services/authenticator';

/** Answers each prompt with `result`. */
export function createFakeAuthenticator(): Authenticator & { result: AuthenticationResult } {
  return {
    result: 'authenticated',
    async authenticate() {
      return this.result;
    },
  };
}
