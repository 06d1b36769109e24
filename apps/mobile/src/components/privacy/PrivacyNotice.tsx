import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openAiExplanation } from '../../features/navigation/navigation';
import { answerNotice } from '../../features/privacy/consent';
import { mistralKeeps, RELAY_KEEPS } from '../../features/privacy/promises';
import { useCommand } from '../../features/runtime/hooks';
import { useSettings } from '../../features/settings/useSettings';
import { space } from '../../theme/tokens';
import { Button } from '../Button';
import { Glyph } from '../Glyph';
import { Logo } from '../Logo';
import { Page, PageBody } from '../Page';
import { PageHeader } from '../PageHeader';
import { Panel } from '../Panel';
import { Pill } from '../Pill';
import { Column, Row } from '../Stacks';
import { Typography } from '../Typography';
import { WelcomeBackdrop } from '../WelcomeBackdrop';
import { Journey } from './Journey';

/** The first thing a learner sees, and what opens before anything would reach the relay unasked. */
export function PrivacyNotice({ onAnswered }: { onAnswered?: () => void }): ReactElement {
  const { privacyAccepted } = useSettings();
  const record = useCommand(answerNotice);
  const answer = async (accepted: boolean): Promise<unknown> =>
    (await record(accepted)) && onAnswered?.();

  const points = [
    {
      icon: Smartphone,
      hue: 'emerald',
      title: 'Stays on this phone',
      detail: 'Your library, summaries, quizzes, cards and chats.',
    },
    {
      icon: Send,
      hue: 'violet',
      title: 'Sent only when you ask',
      detail:
        'The text (in a chat, with the latest messages), the photographed or scanned pages to be recognised, or the web address to be fetched.',
    },
    {
      icon: Hourglass,
      hue: 'amber',
      title: 'Who keeps what',
      detail: `${RELAY_KEEPS} ${mistralKeeps()}`,
    },
    { icon: EyeOff, hue: 'sky', title: 'No account, no tracking' },
  ] as const;

  return (
    <Page backdrop={<WelcomeBackdrop />}>
      {onAnswered && <PageHeader />}
      <PageBody style={styles.body}>
        <Row gap="md">
          <Logo size={52} />
          <Column fill gap="none">
            <Typography variant="label" tone="secondary">
              Privacy notice
            </Typography>
            <Typography role="heading" variant="title">
              Your notes, your say
            </Typography>
          </Column>
        </Row>
        <Panel>
          <Journey />
        </Panel>
        <Panel style={styles.points}>
          {points.map((point) => (
            <Row key={point.title} top gap="md">
              <Glyph icon={point.icon} tone={point.hue} size={22} />
              <Column fill gap="none">
                <Typography variant="strong">{point.title}</Typography>
                {'detail' in point && (
                  <Typography variant="note" tone="secondary">
                    {point.detail}
                  </Typography>
                )}
              </Column>
            </Row>
          ))}
          <Pill
            label="How AI processing works"
            icon={Info}
            hue="violet"
            onPress={openAiExplanation}
          />
        </Panel>
        {/* They scroll with the notice, so that on a small phone all of it is passed before answering. */}
        <Column gap="xs" style={styles.answers}>
          <Button label="Understood" onPress={() => answer(true)} />
          <Button
            label={privacyAccepted ? 'Turn AI features off' : 'Not now'}
            look="bare"
            onPress={() => answer(false)}
          />
        </Column>
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', gap: space.md, maxWidth: 480, paddingBottom: space.sm },

  points: { paddingBottom: space.sm },
  answers: { marginTop: space.sm },
});
