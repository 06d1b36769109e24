import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../theme/palette';
import { corner, space, type Hue } from '../theme/tokens';
import { Glyph } from './Glyph';
import { Column, Row } from './Stacks';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  info: { hue: 'sky', icon: Info },
  warning: { hue: 'amber', icon: TriangleAlert },
  problem: { hue: 'rose', icon: CircleAlert },
} satisfies Record<string, { hue: Hue; icon: LucideIcon }>;

export interface BannerProps {
  kind: keyof typeof KINDS;
  message: string;
  detail?: string;
  /** Pills that offer what to do next. */
  children?: ReactNode;
}

export function Banner({ kind, message, detail, children }: BannerProps): ReactElement {
  const { hue, icon } = KINDS[kind];
  const palette = usePalette();
  useAnnouncement(kind === 'info' ? null : message);
  return (
    <Row
      top
      role={kind === 'problem' ? 'alert' : 'status'}

      style={[styles.banner, { backgroundColor: palette.raised, borderColor: palette[hue].base }]}
    >
      <Glyph icon={icon} tone={hue} />
      <Column fill gap="none">
        <Typography variant="label">{message}</Typography>
        {detail !== undefined && (
          <Typography variant="note" tone="secondary">
            {detail}
          </Typography>
        )}
        {children ? (
          <Row wrap style={styles.choices}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: corner.medium, borderWidth: 1.5 },
  choices: { rowGap: 0, marginTop: space.xs, marginBottom: -space.xs },
});
