import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../theme/palette';
import { layout } from './Stacks';

export function Spinner({ label }: { label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={usePalette().violet.ink} />;
}

/**
 * Fills a screen while it is read. Most reads are instant, so the spinner waits and does not flash.
 */
export function Loading(): ReactElement {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), 250);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[layout.fill, layout.centre]}>{slow && <Spinner label="Loading" />}</View>;
}
