import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider } from 'react-redux';
import { gatePrompts } from '../../features/navigation/gatePrompts';
import { RuntimeContext, type Runtime } from '../../features/runtime/runtime';
import { startRuntime } from '../../features/runtime/startRuntime';
import { Problem } from '../../lib/Problem';
import type { Services } from '../../lib/services';
import { useTypefaces } from '../../theme/useTypefaces';
import { Button } from '../Button';
import { FailureScreen } from './FailureScreen';

export interface StartupProps {
  services: Services;
  children: ReactNode;
}

const ADVICE = 'Nothing has been deleted. Check that your phone has free storage, then try again.';

void preventAutoHideAsync();

/** Holds the splash screen until the fonts and the database are ready. */
export function Startup({ services, children }: StartupProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const starting = !runtime && !failure;
  const ready = useTypefaces() && !starting;

  useEffect(() => {
    if (!starting) return;
    startRuntime(services, gatePrompts).then(setRuntime, (error: unknown) =>
      setFailure(error instanceof Problem ? error.message : ADVICE),
    );
  }, [services, starting]);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  if (!runtime) {
    return (
      <FailureScreen title="Your library could not be opened" message={failure ?? ADVICE}>
        <Button label="Try again" onPress={() => setFailure(null)} />
      </FailureScreen>
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
