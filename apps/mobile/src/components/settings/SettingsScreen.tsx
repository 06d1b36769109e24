import { FREE_ACTIONS_PER_DAY } from '@gistling/shared';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { goToLibrary, openAiExplanation, openPremium } from '../../features/navigation/navigation';
import { useCommand } from '../../features/runtime/hooks';
import { deleteAllData } from '../../features/settings/deleteAllData';
import { useSettings, useUsage } from '../../features/settings/useSettings';
import { counted } from '../../lib/wording';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { ListRow } from '../ListRow';
import { Meter } from '../Meter';
import { Page, PageBody } from '../Page';
import { PageHeader } from '../PageHeader';
import { Panel } from '../Panel';
import { Topic } from '../Topic';
import { Typography } from '../Typography';

function TodaysUsage(): ReactElement {
  const { used, left } = useUsage();
  return (
    <Panel>
      <Topic title="Today’s AI usage">
        {left !== null && (
          <Meter
            label="AI actions used today"
            value={FREE_ACTIONS_PER_DAY - left}
            total={FREE_ACTIONS_PER_DAY}
          />
        )}
        <Typography tone="secondary">
          {left === null
            ? `${counted(used, 'action')} used. No daily limit.`
            : `${used} of ${FREE_ACTIONS_PER_DAY} actions used. Resets at midnight.`}
        </Typography>
      </Topic>
    </Panel>
  );
}

export function SettingsScreen(): ReactElement {
  const { isPremium, privacyAccepted } = useSettings();
  const wipe = useCommand(deleteAllData);
  const [asking, setAsking] = useState(false);
  return (
    <Page>
      <PageHeader title="Settings" />
      <PageBody>
        <TodaysUsage />
        <Panel>
          <ListRow
            icon={Crown}
            hue="amber"
            title="Premium"
            detail={isPremium ? 'Active' : 'You are on the free plan'}
            onPress={openPremium}
          />
          <ListRow
            icon={ShieldCheck}
            hue="emerald"
            title="Privacy notice"
            detail={`AI features are ${privacyAccepted ? 'on' : 'off'}`}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon={Sparkles}
            hue="violet"
            title="AI processing details"
            detail="What is sent, and what has been"
            onPress={openAiExplanation}
          />
        </Panel>
        <Button
          label="Delete all data"
          icon={Trash}
          look="tinted"
          hue="rose"
          onPress={() => setAsking(true)}
        />
        <Typography
          variant="note"
          tone="secondary"
          centred
        >{`Gistling ${Constants.expoConfig?.version ?? ''}`}</Typography>
      </PageBody>
      {asking && (
        <ConfirmSheet
          title="Delete all data?"
          message="Every document, summary, quiz, card, chat and original file is removed from this phone for good. Premium comes back with Restore purchases."
          confirmLabel="Delete everything"
          onConfirm={async () => (await wipe()) && goToLibrary()}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
