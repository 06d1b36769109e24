import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/palette';
import { corner, readable, space } from '../../theme/tokens';
import { Column, Row } from '../Stacks';

interface BubbleProps {
  /** `aside` is an answer that does not come from the document. */
  kind: 'learner' | 'answer' | 'aside';
  children: ReactNode;
  /** Small actions under the bubble. */
  footer?: ReactNode;
}

export function Bubble({ kind, children, footer }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, kind === 'learner' && styles.learnerLine]}>
      <Column gap="sm" testID={`bubble-${kind}`} style={[styles.bubble, styles[kind]]}>
        {children}
      </Column>
      {footer ? (
        <Row wrap style={styles.footer}>
          {footer}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    ...readable,
    alignItems: 'flex-start',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  learnerLine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.large,
  },
  learner: { borderBottomRightRadius: corner.small, backgroundColor: palette.violet.deep },
  answer: {
    borderBottomLeftRadius: corner.small,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.panel,
  },
  aside: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.amber.base },
  footer: { maxWidth: '100%', rowGap: 0 },
}));
