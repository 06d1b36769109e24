// The block elements of Markdown, in the app's own look.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../theme/palette';
import { corner, space } from '../../theme/tokens';
import { Column, Row } from '../Stacks';

export function Inset({ quote, children }: { quote?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={quote ? styles.quote : styles.code}>
      {children}
    </Column>
  );
}

export function Rule(): ReactElement {
  return <View style={useStyles().rule} />;
}

interface ListEntryProps {
  marker: ReactNode;
  rightToLeft: boolean;
  children: ReactNode;
}

export function ListEntry({ marker, rightToLeft, children }: ListEntryProps): ReactElement {
  const styles = useStyles();
  return (
    <Row top style={rightToLeft && styles.reversed}>
      <View>{marker}</View>
      <Column gap="xs" style={styles.entry}>
        {children}
      </Column>
    </Row>
  );
}

export function Grid({ rows }: { rows: ReactNode[][] }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grid}>
      {rows.map((cells, row) => (
        <View key={row} style={[styles.gridRow, row === 0 && styles.gridHead]}>
          {cells.map((cell, column) => (
            <View key={column} style={styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: palette.border },
  code: { padding: space.md, borderRadius: corner.small, backgroundColor: palette.track },
  rule: { height: 1, backgroundColor: palette.border },
  reversed: { flexDirection: 'row-reverse' },
  entry: { flexGrow: 1, flexShrink: 1 },
  grid: { flexDirection: 'column', flexGrow: 1 },
  gridRow: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.border },
  gridHead: { backgroundColor: palette.track },
  cell: { width: 104, flexGrow: 1, padding: space.sm },
}));
