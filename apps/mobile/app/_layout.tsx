export { ScreenStack as default } from '../src/components/shell/ScreenStack';
export { UnexpectedErrorScreen as ErrorBoundary } from '../src/components/shell/UnexpectedErrorScreen';

/** Puts the Library under any screen that a link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: 'index' };
