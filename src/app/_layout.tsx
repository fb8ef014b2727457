export { FailureScreen as ErrorBoundary } from '../features/shell/failure-screen';
export { RootLayout as default } from '../features/shell/root-layout';

/** Puts the inbox under a screen that a deep link opens, so that Back returns to it. */
export const unstable_settings = { anchor: 'index' };
