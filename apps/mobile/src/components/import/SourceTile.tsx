import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SourceType } from '../../lib/db/schema';
import { space } from '../../theme/tokens';
import { NEEDS_INTERNET } from '../ai/AllowanceHint';
import { IconBadge } from '../IconBadge';
import { SOURCES } from '../sources';
import { Column } from '../Stacks';
import { StitchedTile } from '../StitchedTile';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface SourceTileProps {
  source: SourceType;
  offline: boolean;
  onPress: () => void;
}

export function SourceTile({ source, offline, onPress }: SourceTileProps): ReactElement {
  const { label, icon, ...look } = SOURCES[source];
  const { hint, hue } = offline ? { hint: NEEDS_INTERNET, hue: null } : look;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={offline}
      onPress={onPress}
      style={styles.tile}
    >
      <StitchedTile hue={hue} faceStyle={styles.face}>
        <IconBadge icon={icon} hue={hue} />
        <Column gap="none">
          <Typography variant="heading">{label}</Typography>
          <Typography variant="note" tone="secondary">
            {hint}
          </Typography>
        </Column>
      </StitchedTile>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch' },
  face: { padding: space.md, gap: space.lg },
});
