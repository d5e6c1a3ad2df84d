import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '../services/authenticator';

export const platformAuthenticator: Authenticator = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'authenticated' : 'rejected';
  },
};
