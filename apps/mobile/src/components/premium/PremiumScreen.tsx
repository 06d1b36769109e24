import { FREE_ACTIONS_PER_DAY, PLAN_WORDS } from '@gistling/shared';
import BookOpen from 'lucide-react-native/icons/book-open';
import Crown from 'lucide-react-native/icons/crown';
import Unlimited from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../features/runtime/runtime';
import { useSettings } from '../../features/settings/useSettings';
import { formatNumber } from '../../lib/wording';
import { Banner } from '../Banner';
import { ListRow } from '../ListRow';
import { Dock, Page, PageBody } from '../Page';
import { PageHeader } from '../PageHeader';
import { Panel } from '../Panel';
import { Spotlight } from '../Spotlight';
import { WelcomeBackdrop } from '../WelcomeBackdrop';
import { Checkout } from './Checkout';

const PITCHES = {
  active: { title: 'Premium is active', message: 'Study as much as you like.' },
  limit: {
    title: 'That’s today’s free actions',
    message: `You get ${FREE_ACTIONS_PER_DAY} more tomorrow. Everything you have saved still works.`,
  },
  offer: { title: 'Study without limits', message: 'For exam season and long reading lists.' },
};

export function PremiumScreen({ atLimit }: { atLimit: boolean }): ReactElement {
  const { billing } = useRuntime();
  const { isPremium } = useSettings();
  const pitch = isPremium ? PITCHES.active : PITCHES[atLimit ? 'limit' : 'offer'];
  return (
    <Page backdrop={<WelcomeBackdrop />}>
      <PageHeader title="Premium" />
      <PageBody>
        <Spotlight icon={Crown} hue="amber" {...pitch}>
          <Panel gap="lg">
            <ListRow
              icon={Unlimited}
              hue="violet"
              title="Unlimited AI actions"
              detail={`The free plan has ${FREE_ACTIONS_PER_DAY} a day.`}
            />
            <ListRow
              icon={BookOpen}
              hue="pink"
              title="Long documents"
              detail={`Summaries, quizzes and cards cover ${formatNumber(PLAN_WORDS.premium)} words, not ${formatNumber(PLAN_WORDS.free)}.`}
            />
          </Panel>
        </Spotlight>
      </PageBody>
      <Dock style={styles.dock}>
        {billing ? (
          <Checkout billing={billing} />
        ) : (
          <Banner
            kind="info"
            message="Purchases are unavailable"
            detail="Premium cannot be bought or restored in this version of Gistling."
          />
        )}
      </Dock>
    </Page>
  );
}

const styles = StyleSheet.create({ dock: { maxWidth: 412 } });
