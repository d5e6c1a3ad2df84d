/** `unavailable` means that the device has no screen lock. */
export type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

/** The device's own authentication: biometrics, with the passcode as fallback. */
export interface Authenticator {
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
