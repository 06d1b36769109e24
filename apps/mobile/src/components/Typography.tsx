import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { directionStyle } from '../theme/direction';
import { usePalette } from '../theme/palette';
import { textStyles, type Hue, type Palette } from '../theme/tokens';

export type Tone = 'text' | 'secondary' | 'muted' | 'onDeep' | Hue;

export interface TypographyProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  centred?: boolean;
}

export function colourOf(palette: Palette, tone: Tone): string {
  const value = palette[tone];
  return typeof value === 'string' ? value : value.ink;
}

/** All text in the app: a named style, a palette colour and the direction of its own script. */
export function Typography({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: TypographyProps): ReactElement {
  const color = colourOf(usePalette(), tone);
  return (
    <Text
      maxFontSizeMultiplier={textStyles[variant].fontSize >= 20 ? 1.5 : 2}
      style={[
        styles[variant],
        { color },
        directionStyle(rest.children),
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, centred: { textAlign: 'center' } });
