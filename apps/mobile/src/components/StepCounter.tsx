import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Meter } from './Meter';
import { Dock } from './Page';
import { Row } from './Stacks';
import { Typography } from './Typography';

interface StepCounterProps {
  noun: string;
  /** Counted from 0. */
  step: number;
  done: number;
  total: number;
  /** Small actions at the far end. */
  children: ReactNode;
}

/** "Question 2 of 5" over a bar, at the top of a quiz or a card session. */
export function StepCounter({ noun, step, done, total, children }: StepCounterProps): ReactElement {
  return (
    <Dock style={styles.dock}>
      <Row wrap justify="space-between">
        <Typography
          variant="button"
          aria-live="polite"
        >{`${noun} ${step + 1} of ${total}`}</Typography>
        <Row>{children}</Row>
      </Row>
      <Meter label="Progress" value={done} total={total} />
    </Dock>
  );
}

const styles = StyleSheet.create({
  dock: { gap: 2, paddingTop: space.xs, paddingBottom: space.xs },
});
