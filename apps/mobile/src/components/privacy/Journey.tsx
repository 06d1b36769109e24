import Lock from 'lucide-react-native/icons/lock';
import MoveRight from 'lucide-react-native/icons/move-right';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Glyph } from '../Glyph';
import { IconBadge } from '../IconBadge';
import { Column, layout, Row } from '../Stacks';
import { Typography } from '../Typography';

const STOPS = [
  { label: 'Your phone', icon: Smartphone, hue: 'emerald' },
  { label: 'Our relay', icon: Server, hue: 'violet' },
  { label: 'Mistral AI', icon: Sparkles, hue: 'amber' },
] as const;

/** The picture of where a request goes. */
export function Journey(): ReactElement {
  return (
    <Row
      top
      gap="none"
      accessible
      style={styles.picture}
      role="img"
      aria-label="From your phone, encrypted, to our relay; from there, encrypted, to Mistral AI"
    >
      {STOPS.map(({ label, icon, hue }, index) => (
        <Fragment key={label}>
          {index > 0 && (
            <Column gap="none" style={[layout.centre, styles.step]}>
              <Row gap="xs">
                <Glyph icon={Lock} tone="secondary" size={13} />
                <Glyph icon={MoveRight} tone="secondary" />
              </Row>
              <Typography variant="caption" tone="secondary" maxFontSizeMultiplier={1}>
                encrypted
              </Typography>
            </Column>
          )}
          <Column fill gap="xs" style={styles.stop}>
            <IconBadge icon={icon} hue={hue} />
            <Typography variant="caption" centred maxFontSizeMultiplier={1.2}>
              {label}
            </Typography>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { marginHorizontal: -space.sm },
  stop: { alignItems: 'center' },
  step: { height: 44 },
});
