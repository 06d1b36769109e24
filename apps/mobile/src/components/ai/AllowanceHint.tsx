import { FREE_ACTIONS_PER_DAY } from '@gistling/shared';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useOnline } from '../../features/runtime/hooks';
import { useUsage } from '../../features/settings/useSettings';
import { Glyph } from '../Glyph';
import { Row } from '../Stacks';
import { Typography } from '../Typography';

export const NEEDS_INTERNET = 'Needs internet';

/** Stands by a button that reaches the relay: why it is off, or how many actions are left. */
export function AllowanceHint({ free }: { free?: boolean }): ReactElement | null {
  const online = useOnline();
  const { left } = useUsage();
  if (online && (free || left === null)) return null;
  return (
    <Row gap="xs" justify="center">
      {!online && <Glyph icon={WifiOff} tone="secondary" size={14} />}
      <Typography variant="caption" tone="secondary" centred>
        {online ? `${left} of ${FREE_ACTIONS_PER_DAY} AI actions left today` : NEEDS_INTERNET}
      </Typography>
    </Row>
  );
}
