export { redirectSystemPath } from '../features/capture/redirect-system-path';
