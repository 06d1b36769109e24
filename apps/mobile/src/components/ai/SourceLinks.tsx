// The ways from something generated back to the passage that it rests on.
import type { TextRange } from '@gistling/shared';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { useOpenDocument } from '../../features/documents/documents';
import { quotation } from '../../features/documents/quotation';
import { showInText } from '../../features/navigation/navigation';
import { themedStyles } from '../../theme/palette';
import { corner, space } from '../../theme/tokens';
import { Glyph } from '../Glyph';
import { Pill } from '../Pill';
import { layout, Row } from '../Stacks';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const LABEL = 'Show in text';

export function SourceLink({ source }: { source: TextRange }): ReactElement {
  const { id } = useOpenDocument();
  return (
    <Pill label={LABEL} icon={TextSearch} hue="amber" onPress={() => showInText(id, source)} />
  );
}

/** Shows the passage itself, cut from the stored text. On one line, it is a slim chip. */
export function SourceChip({
  source,
  lines = 2,
}: {
  source: TextRange;
  lines?: number;
}): ReactElement {
  const styles = useStyles();
  const document = useOpenDocument();
  const quote = quotation(document, source);
  const passage = (
    <Typography variant="note" numberOfLines={lines} style={layout.shrink}>
      {quote}
    </Typography>
  );
  return (
    <Touchable
      aria-label={`${LABEL}: ${quote}`}
      onPress={() => showInText(document.id, source)}
      style={styles.chip}
    >
      {lines > 1 && passage}
      <Row>
        <Glyph icon={TextSearch} tone="amber" size={15} />
        {lines > 1 ? (
          <Typography variant="caption" tone="amber">
            {LABEL}
          </Typography>
        ) : (
          passage
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.medium,
    backgroundColor: palette.amber.tint,
  },
}));
