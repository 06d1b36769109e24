import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Card } from '../../features/cards/cardsSql';
import type { Pile } from '../../features/cards/revision';
import { readable, space } from '../../theme/tokens';
import { Glyph } from '../Glyph';
import { Panel } from '../Panel';
import { Row } from '../Stacks';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { PILE_LOOKS } from './piles';

export function CardRow({
  card,
  pile,
  onPress,
}: {
  card: Card;
  pile: Pile;
  onPress: () => void;
}): ReactElement {
  const { label, hue } = PILE_LOOKS[pile];
  return (
    <Touchable
      aria-label={`Edit card: ${card.front}`}
      accessibilityHint={label}
      onPress={onPress}
      style={styles.row}
    >
      <Panel gap="xs">
        <Row justify="space-between">
          <Typography variant="caption" tone={hue}>
            {label}
          </Typography>
          <Glyph icon={Pencil} tone="muted" size={15} />
        </Row>
        <Typography variant="strong">{card.front}</Typography>
        <Typography tone="secondary" numberOfLines={3}>
          {card.back}
        </Typography>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...readable, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
