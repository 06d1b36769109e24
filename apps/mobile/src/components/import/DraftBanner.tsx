import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { isInTray, useDraft } from '../../features/import/draft';
import { Banner } from '../Banner';
import { Pill } from '../Pill';
import { DiscardDraft } from './DiscardDraft';

export function DraftBanner(): ReactElement | null {
  const draft = useDraft();
  if (!draft) return null;
  return (
    <Banner kind="info" message="You have an unsaved draft" detail={draft.title || undefined}>
      <Pill
        label="Continue"
        hue="violet"
        onPress={() => router.navigate(isInTray(draft) ? '/import/pages' : '/import/review')}
      />
      <DiscardDraft />
    </Banner>
  );
}
