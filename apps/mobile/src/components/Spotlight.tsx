import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, type Hue } from '../theme/tokens';
import { Glyph } from './Glyph';
import { Column, layout } from './Stacks';
import { StitchedTile } from './StitchedTile';
import { Typography } from './Typography';

interface SpotlightProps {
  icon: LucideIcon;
  hue?: Hue;
  title: string;
  message: string;
  children?: ReactNode;
}

const ROOM_FOR_A_PICTURE = 700;

/** The middle of a screen that is empty, finished or has failed: what is so, and what to do next. */
export function Spotlight({
  icon,
  hue = 'violet',
  title,
  message,
  children,
}: SpotlightProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Column gap="lg" style={styles.stage}>
      {height / fontScale >= ROOM_FOR_A_PICTURE && (
        <View style={styles.patch}>
          <StitchedTile hue={hue} faceStyle={layout.centre}>
            <Glyph icon={icon} tone={hue} size={40} />
          </StitchedTile>
        </View>
      )}
      <Column gap="sm">
        <Typography role="heading" variant="title" centred>
          {title}
        </Typography>
        <Typography tone="secondary" centred>
          {message}
        </Typography>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    paddingVertical: space.lg,
  },
  patch: { width: 96, height: 96, alignSelf: 'center', transform: [{ rotate: '-5deg' }] },
});
