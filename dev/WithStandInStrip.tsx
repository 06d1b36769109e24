import { DAY } from '@gistling/mobile/src/theme/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

/** At the foot, where it does not shift the screens' own keyboard arithmetic. */
export function WithStandInStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      {children}
      <Text allowFontScaling={false} style={styles.strip}>
        A stand-in, not Mistral, is answering
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  strip: {
    paddingBottom: initialWindowMetrics?.insets.bottom,
    fontSize: 11,
    lineHeight: 18,
    textAlign: 'center',
    color: DAY.onDeep,
    backgroundColor: DAY.amber.lip,
  },
});
