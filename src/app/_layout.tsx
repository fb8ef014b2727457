export { FailureScreen as ErrorBoundary } from '../features/shell/failure-screen';
export { RootLayout as default } from '../features/shell/root-layout';
