import { PLAN_WORDS } from '@gistling/shared';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useOpenDocument } from '../../features/documents/documents';
import { openPremium } from '../../features/navigation/navigation';
import { planWordLimit } from '../../features/settings/usage';
import { useSettings } from '../../features/settings/useSettings';
import { counted, formatNumber } from '../../lib/wording';
import { Banner } from '../Banner';
import { Pill } from '../Pill';

/** Says so where only the start of the document is used: by a result or, without one, by the plan. */
export function CoverageNote({ coveredWords }: { coveredWords?: number }): ReactElement | null {
  const { wordCount } = useOpenDocument();
  const settings = useSettings();
  const covered = coveredWords ?? planWordLimit(settings);
  if (covered >= wordCount) return null;
  return (
    <Banner
      kind="info"
      message={`Covers the first ${formatNumber(covered)} of ${counted(wordCount, 'word')}`}
    >
      {!settings.isPremium && (
        <Pill
          label={`Premium covers ${formatNumber(PLAN_WORDS.premium)}`}
          icon={Crown}
          hue="violet"
          onPress={openPremium}
        />
      )}
    </Banner>
  );
}
