export { RenderErrorBoundary as ErrorBoundary } from '../features/launch/render-error-boundary';
export { RootLayout as default } from '../features/navigation/root-layout';

/** Keeps the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
