import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useRuntime } from '../../features/runtime/runtime';
import { Button } from '../Button';
import { FailureScreen } from './FailureScreen';

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { queryClient } = useRuntime();
  const tryAgain = async (): Promise<void> => {
    await queryClient.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
    await retry();
  };
  return (
    <FailureScreen title="Something went wrong" message="Your saved work is safe.">
      <Button label="Try again" onPress={tryAgain} />
    </FailureScreen>
  );
}
