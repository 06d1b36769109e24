import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { directionStyle } from '../theme/direction';
import { themedStyles, usePalette } from '../theme/palette';
import { corner, space, textStyles } from '../theme/tokens';
import { Column } from './Stacks';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

/** In a sheet, Android shows no keyboard for an input that is focused before the sheet itself is. */
const FOCUS_AFTER_MS = 200;

/** A themed text input without a visible label; give it an `aria-label`. */
export function TextBox({ style, autoFocus, ...rest }: TextInputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);
  return (
    <TextInput
      ref={input}
      placeholderTextColor={palette.muted}
      cursorColor={palette.violet.base}
      maxFontSizeMultiplier={2}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.input,
        rest.multiline && styles.multiline,
        focused && styles.focused,
        directionStyle(rest.value ?? rest.defaultValue),
        style,
      ]}
      {...rest}
    />
  );
}

interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
}

export function Field({ label, error, style, ...rest }: FieldProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Typography variant="label" tone="secondary">
        {label}
      </Typography>
      <TextBox aria-label={label} style={[Boolean(error) && styles.wrong, style]} {...rest} />
      {error ? (
        <Typography role="alert" variant="label" tone="rose">
          {error}
        </Typography>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
    borderRadius: corner.medium,
    borderWidth: 1.5,
    borderColor: palette.border,
    color: palette.text,
    backgroundColor: palette.panel,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight: textStyles.body.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: palette.violet.base },
  wrong: { borderColor: palette.rose.base },
}));
