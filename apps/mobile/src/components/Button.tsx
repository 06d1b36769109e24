import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles, usePalette } from '../theme/palette';
import { corner, space, type Hue } from '../theme/tokens';
import { Glyph } from './Glyph';
import { singleTap } from './singleTap';
import { layout } from './Stacks';
import { Touchable } from './Touchable';
import { Typography, type Tone } from './Typography';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `raised` is a screen's main action, `tinted` a second one, `bare` a way out. */
  look?: 'raised' | 'tinted' | 'bare';
  hue?: Hue;
  icon?: LucideIcon;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LIP = 7;

export function Button({
  label,
  onPress,
  look = 'raised',
  hue = 'violet',
  icon,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const swatch = usePalette()[hue];
  const tones: Record<typeof look, Tone> = { raised: 'onDeep', tinted: hue, bare: 'text' };
  const tone = disabled ? 'muted' : tones[look];
  const control = { 'aria-label': label, disabled };
  const content = (
    <>
      {icon && <Glyph icon={icon} tone={tone} />}
      <Typography variant="button" tone={tone} centred style={layout.shrink}>
        {label}
      </Typography>
    </>
  );

  if (look !== 'raised') {
    const fill = look === 'tinted' && (disabled ? styles.off : { backgroundColor: swatch.tint });
    return (
      <Touchable {...control} onPress={onPress} style={[styles.face, fill, style]}>
        {content}
      </Touchable>
    );
  }
  return (
    <Pressable role="button" {...control} onPress={singleTap(onPress)} style={[styles.seat, style]}>
      {({ pressed }) =>
        disabled ? (
          <View style={[styles.face, styles.raised, styles.off, styles.sunk]}>{content}</View>
        ) : (
          <>
            <View style={[styles.lip, { backgroundColor: swatch.lip }]} />
            <View
              style={[
                styles.face,
                styles.raised,
                { backgroundColor: swatch.deep },
                pressed && styles.sunk,
              ]}
            >
              <View style={styles.gloss} />
              {content}
            </View>
          </>
        )
      }
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  seat: { paddingBottom: LIP },
  lip: {
    position: 'absolute',
    top: LIP,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: corner.medium,
  },
  face: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.medium,
  },
  raised: { minHeight: 52, flexGrow: 1, overflow: 'hidden' },
  sunk: { transform: [{ translateY: LIP - 2 }] },
  gloss: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: '50%',
    left: 0,
    backgroundColor: palette.gloss,
  },
  off: { backgroundColor: palette.track },
}));
