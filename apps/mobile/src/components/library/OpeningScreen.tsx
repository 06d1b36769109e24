import type { ReactElement } from 'react';
import { useSettings } from '../../features/settings/useSettings';
import { PrivacyNotice } from '../privacy/PrivacyNotice';
import { LibraryScreen } from './LibraryScreen';

/** The Library, once the first-run notice has been answered. */
export function OpeningScreen(): ReactElement {
  return useSettings().noticeSeen ? <LibraryScreen /> : <PrivacyNotice />;
}
