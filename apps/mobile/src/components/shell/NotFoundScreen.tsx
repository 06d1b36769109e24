import type { ReactElement } from 'react';
import { goToLibrary } from '../../features/navigation/navigation';
import { Button } from '../Button';
import { FailureScreen } from './FailureScreen';

export function NotFoundScreen({ what }: { what: 'document' | 'page' }): ReactElement {
  return (
    <FailureScreen
      title={`This ${what} is not here`}
      message="It may have been deleted, or the link may be wrong."
    >
      <Button label="Go to Library" onPress={goToLibrary} />
    </FailureScreen>
  );
}
