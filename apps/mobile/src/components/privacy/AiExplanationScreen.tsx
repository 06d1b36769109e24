import { COUNTER_LIFETIME_HOURS } from '@gistling/shared';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mistralKeeps, RELAY_KEEPS } from '../../features/privacy/promises';
import { space } from '../../theme/tokens';
import { Glyph } from '../Glyph';
import { ListRow } from '../ListRow';
import { Page, PageBody } from '../Page';
import { PageHeader } from '../PageHeader';
import { Panel } from '../Panel';
import { layout, Row } from '../Stacks';
import { Topic } from '../Topic';
import { Typography } from '../Typography';
import { Journey } from './Journey';
import { REQUEST_KINDS } from './requestKinds';
import { SentLog } from './SentLog';

const NEVER_SENT = [
  'The titles in your Library, and file names',
  'Your other documents',
  'Your results: scores, cards and what you know',
  'Where and when a photo was taken',
];

const FURTHER_TOPICS = {
  'Install id and network address': `Each request carries a random id made on this phone, and our relay sees your network address, as every server does. It uses both only to count requests against abuse. The counters are kept under scrambled keys and expire within ${COUNTER_LIFETIME_HOURS} hours. Neither is logged or passed to Mistral. “Delete all data” gives you a new id.`,
  'Phone backups':
    'On an iPhone, your iCloud or computer backup includes your library and its original files, unless you leave Gistling out in the backup settings. On Android, Gistling is left out of cloud backups; a direct transfer to a new phone may still copy it. We hold no copy, so we cannot restore anything.',
  'AI can be wrong':
    'A summary, question, card or answer can miss things or get them wrong. Tap “Show in text” to read the passage it rests on: that is cut from your own document, not written by AI. Recognition can misread too, so check names and numbers before you save.',
};

export function AiExplanationScreen(): ReactElement {
  return (
    <Page>
      <PageHeader title="How AI processing works" />
      <PageBody style={styles.body}>
        <Panel>
          <Journey />
          <Typography>
            {`When you ask for AI work, your phone sends what it needs to our relay, which passes it to Mistral, an AI company in France. ${RELAY_KEEPS} ${mistralKeeps()}`}
          </Typography>
        </Panel>
        <Topic title="What each action sends">
          <Panel gap="lg">
            {Object.values(REQUEST_KINDS).map((kind) => (
              <ListRow key={kind.title} {...kind} />
            ))}
          </Panel>
        </Topic>
        <Topic title="What is never sent">
          <Panel>
            {NEVER_SENT.map((thing) => (
              <Row key={thing} top gap="md">
                <Glyph icon={Ban} tone="rose" />
                <Typography style={layout.fill}>{thing}</Typography>
              </Row>
            ))}
            <Typography variant="note" tone="secondary">
              A heading or a name that stands in the text itself is sent with the text.
            </Typography>
          </Panel>
        </Topic>
        {Object.entries(FURTHER_TOPICS).map(([title, words]) => (
          <Topic key={title} title={title}>
            <Typography tone="secondary">{words}</Typography>
          </Topic>
        ))}
        <Topic title="Sent from this phone">
          <SentLog />
        </Topic>
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({ body: { gap: space.xl } });
