import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Card, Deck } from '../../features/cards/cardsSql';
import { deckSlot, exportDeck, generateCards } from '../../features/cards/deck';
import { cardsIn, dueCutoff, pileOf, PILES, WAITING_PILES } from '../../features/cards/revision';
import { openSession } from '../../features/cards/session';
import { useOpenDocument } from '../../features/documents/documents';
import { useCommand } from '../../features/runtime/hooks';
import { useToday } from '../../features/settings/useToday';
import { counted } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { ActionControl } from '../ai/ActionControl';
import { CoverageNote } from '../ai/CoverageNote';
import { Button } from '../Button';
import { Dock } from '../Page';
import { Pill } from '../Pill';
import { Row } from '../Stacks';
import { StatTiles } from '../StatTiles';
import { Typography } from '../Typography';
import { CardRow } from './CardRow';
import { PILE_LOOKS } from './piles';
import { ResetAll } from './ResetAll';

interface DeckOverviewProps {
  deck: Deck;
  /** Without a card, a new one is written. */
  onEdit: (card?: Card) => void;
}

export function DeckOverview({
  deck: { cards, coveredWords },
  onEdit,
}: DeckOverviewProps): ReactElement {
  const document = useOpenDocument();
  const start = useCommand(openSession);
  const generate = useCommand(generateCards);
  const share = useCommand(exportDeck);
  const cutoff = dueCutoff(useToday());
  const waiting = cardsIn(cards, WAITING_PILES, cutoff).length;

  const header = (
    <Dock style={styles.header}>
      <StatTiles
        stats={PILES.map((pile) => ({
          ...PILE_LOOKS[pile],
          value: cardsIn(cards, [pile], cutoff).length,
        }))}
      />
      <CoverageNote coveredWords={coveredWords ?? undefined} />
      <ActionControl
        slot={deckSlot(document.id)}
        label="Generate more"
        icon={Sparkles}
        look="tinted"
        working="Writing more cards"
        onPress={() => generate(document)}
      />
      <Row wrap justify="space-between">
        <Typography role="heading" variant="heading">
          {counted(cards.length, 'card')}
        </Typography>
        <Row wrap>
          <Pill label="Add card" icon={Plus} onPress={onEdit} />
          <Pill
            label="Export"
            hint="Shares a file that Anki imports"
            icon={Share}
            onPress={() => share(document.title, cards)}
          />
        </Row>
      </Row>
    </Dock>
  );

  return (
    <>
      <FlashList
        data={cards}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CardRow card={item} pile={pileOf(item, cutoff)} onPress={() => onEdit(item)} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={cards.some(({ status }) => status !== 'new') ? <ResetAll /> : null}
      />
      <Dock>
        {waiting > 0 && (
          <Button
            label={`Revise ${counted(waiting, 'card')}`}
            onPress={() => start(document.id, WAITING_PILES)}
          />
        )}
        {waiting < cards.length && (
          <Button
            label="Revise the whole deck"
            look={waiting > 0 ? 'bare' : 'raised'}
            onPress={() => start(document.id, PILES)}
          />
        )}
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.lg, paddingBottom: space.xs },
});
