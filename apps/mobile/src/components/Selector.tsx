import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/palette';
import { corner, space } from '../theme/tokens';
import { layout } from './Stacks';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SelectorProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; name?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * A choice of one from a few, side by side. `name` is what a screen reader says, if not the label.
 */
export function Selector<Value>({
  label,
  options,
  value,
  onChange,
}: SelectorProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.name ?? option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[layout.centre, styles.option, chosen && styles.chosen]}
          >
            <Typography
              variant="button"
              tone={chosen ? 'onDeep' : 'secondary'}
              centred
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: corner.medium,
    backgroundColor: palette.track,
  },
  option: { flexGrow: 1, paddingHorizontal: space.xs, borderRadius: corner.medium - 3 },
  chosen: { backgroundColor: palette.violet.deep },
}));
