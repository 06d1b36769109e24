import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles, usePalette } from '../theme/palette';
import { corner } from '../theme/tokens';

/** The page fading into violet, with soft circles: behind the privacy notice and Premium. */
export function WelcomeBackdrop(): ReactElement {
  const { page, glow } = usePalette();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[page, glow]}
      start={{ x: 0.3, y: 0.1 }}
      end={{ x: 0.7, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.clip]}
    >
      <View style={[styles.circle, styles.upper]} />
      <View style={[styles.circle, styles.lower]} />
    </LinearGradient>
  );
}

const useStyles = themedStyles((palette) => ({
  clip: { overflow: 'hidden' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: corner.pill, opacity: 0.14 },
  upper: { width: 240, top: -70, right: -80, backgroundColor: palette.violet.base },
  lower: { width: 260, bottom: 40, left: -130, backgroundColor: palette.pink.base },
}));
