import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import type { Hue } from '../theme/tokens';
import { Glyph } from './Glyph';
import { IconBadge } from './IconBadge';
import { Column, layout, Row } from './Stacks';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  icon: LucideIcon;
  hue: Hue;
  title: string;
  detail?: string;
  onPress?: () => void;
}

/** A badge, a title and a line of detail; with `onPress`, a way to somewhere else. */
export function ListRow({ icon, hue, title, detail, onPress }: ListRowProps): ReactElement {
  const row = (
    <Row gap="md" top={!onPress} fill={Boolean(onPress)}>
      <IconBadge icon={icon} hue={hue} size={40} />
      <Column fill gap="none">
        <Typography variant="strong">{title}</Typography>
        {detail !== undefined && (
          <Typography variant="note" tone="secondary">
            {detail}
          </Typography>
        )}
      </Column>
      {onPress && <Glyph icon={ChevronRight} tone="muted" />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable aria-label={title} accessibilityHint={detail} onPress={onPress} style={layout.row}>
      {row}
    </Touchable>
  );
}
