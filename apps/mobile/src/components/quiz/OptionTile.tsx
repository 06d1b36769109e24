import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles, usePalette } from '../../theme/palette';
import { corner, space } from '../../theme/tokens';
import { Glyph } from '../Glyph';
import { layout } from '../Stacks';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

export const VERDICTS = {
  right: { hue: 'emerald', icon: Check, label: 'Right answer' },
  wrong: { hue: 'rose', icon: X, label: 'Your answer' },
} as const;

interface OptionTileProps {
  letter: string;
  text: string;
  verdict: keyof typeof VERDICTS | null;
  rightToLeft: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function OptionTile({
  letter,
  text,
  verdict,
  rightToLeft,
  disabled,
  onPress,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const mark = verdict && VERDICTS[verdict];
  const swatch = mark && palette[mark.hue];
  return (
    <Touchable
      aria-label={`${letter}: ${text}${mark ? ` (${mark.label})` : ''}`}
      disabled={disabled}
      onPress={onPress}
      style={[
        layout.row,
        styles.tile,
        rightToLeft && styles.reversed,
        swatch && { borderColor: swatch.base, backgroundColor: swatch.tint },
      ]}
    >
      <View style={[layout.centre, styles.disc, swatch && { backgroundColor: swatch.deep }]}>
        {mark ? (
          <Glyph icon={mark.icon} tone="onDeep" size={18} />
        ) : (
          <Typography variant="button" tone="violet" maxFontSizeMultiplier={1.3}>
            {letter}
          </Typography>
        )}
      </View>
      <Typography style={layout.shrink}>{text}</Typography>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: corner.medium,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.panel,
  },
  reversed: { flexDirection: 'row-reverse' },
  disc: { width: 32, height: 32, borderRadius: corner.pill, backgroundColor: palette.violet.tint },
}));
