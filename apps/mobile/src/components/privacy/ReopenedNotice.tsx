import { useEffect, type ReactElement } from 'react';
import { noticeClosed } from '../../features/navigation/gatePrompts';
import { goBack } from '../../features/navigation/navigation';
import { PrivacyNotice } from './PrivacyNotice';

/**
 * The notice over another screen. An action that waits for it goes on when it closes, however that
 * is.
 */
export function ReopenedNotice(): ReactElement {
  useEffect(() => noticeClosed, []);
  return <PrivacyNotice onAnswered={goBack} />;
}
