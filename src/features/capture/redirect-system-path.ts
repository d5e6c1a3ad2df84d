/** expo-sharing announces a share with the link `documentreminder://expo-sharing`. */
const SHARE_LINK = /^[\w+.-]+:\/\/expo-sharing\/?$/;

/** Sends a share from another app to Capture, and leaves every other link as it is. */
export function redirectSystemPath({ path }: { path: string }): string {
  return SHARE_LINK.test(path) ? '/capture/shared' : path;
}
