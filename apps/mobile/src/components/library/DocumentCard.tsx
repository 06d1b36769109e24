import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LibraryEntry } from '../../features/library/librarySql';
import { counted, relativeDay } from '../../lib/wording';
import { themedStyles, usePalette } from '../../theme/palette';
import { corner, space, type Hue } from '../../theme/tokens';
import { Glyph } from '../Glyph';
import { Meter } from '../Meter';
import { SOURCES } from '../sources';
import { layout, Row } from '../Stacks';
import { Typography } from '../Typography';

const CARD_HUES: Hue[] = ['violet', 'rose', 'amber', 'emerald', 'sky', 'pink'];

/** From the id, so that a document keeps its colour however the list is sorted. */
function hueOf(id: string): Hue {
  return CARD_HUES[Number.parseInt(id.slice(0, 6), 16) % CARD_HUES.length] ?? 'violet';
}

/** The lines under a document's title. */
export function factsAbout(entry: LibraryEntry): { origin: string; revision: string } {
  const { createdAt, wordCount, cards, known, notKnown, due } = entry;
  const revision = [
    cards > 0 && `${known} of ${counted(cards, 'card')} known`,
    notKnown > 0 && `${notKnown} not known`,
    due > 0 && `${due} due`,
  ];
  return {
    origin: `${relativeDay(createdAt)} · ${counted(wordCount, 'word')}`,
    revision: revision.filter(Boolean).join(' · '),
  };
}

export function DocumentCard({ entry }: { entry: LibraryEntry }): ReactElement {
  const styles = useStyles();
  const { deep, lip } = usePalette()[hueOf(entry.id)];
  const { origin, revision } = factsAbout(entry);
  return (
    <LinearGradient
      colors={[deep, lip]}
      start={{ x: 0.25, y: 0 }}
      end={{ x: 1.1, y: 1 }}
      style={styles.card}
    >
      <View style={[styles.circle, styles.upper]} />
      <View style={[styles.circle, styles.lower]} />
      <Typography variant="heading" tone="onDeep" numberOfLines={2} style={styles.title}>
        {entry.title}
      </Typography>
      <Row>
        <Glyph icon={SOURCES[entry.sourceType].icon} tone="onDeep" size={16} />
        <Typography variant="label" tone="onDeep" style={layout.shrink}>
          {origin}
        </Typography>
      </Row>
      {entry.cards > 0 && (
        <>
          <Meter label="Cards known" value={entry.known} total={entry.cards} onDeep />
          <Typography variant="caption" tone="onDeep">
            {revision}
          </Typography>
        </>
      )}
    </LinearGradient>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.sm, padding: space.lg, borderRadius: corner.large, overflow: 'hidden' },
  title: { marginRight: space.xxl },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: corner.pill },
  upper: { width: 132, top: -58, right: -28, backgroundColor: palette.gloss },
  lower: { width: 96, bottom: -52, left: -22, backgroundColor: palette.shade },
}));
