import { SUMMARY_LENGTHS, summaryWordLimit, type SummaryLength } from '@gistling/shared';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenDocument } from '../../features/documents/documents';
import { useCommand } from '../../features/runtime/hooks';
import { generateSummary, summarySlot, useSummaries } from '../../features/summary/summaries';
import { counted } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { ActionControl } from '../ai/ActionControl';
import { CoverageNote } from '../ai/CoverageNote';
import { Loading } from '../Loading';
import { Dock, PageBody } from '../Page';
import { Selector } from '../Selector';
import { Spotlight } from '../Spotlight';
import { SummaryView } from './SummaryView';

const LENGTHS: Record<SummaryLength, { label: string; title: string; promise: string }> = {
  short: { label: 'Short', title: 'Get the gist', promise: 'One condensed text' },
  medium: {
    label: 'Medium',
    title: 'See the main ideas',
    promise: 'A few sections with key terms',
  },
  long: {
    label: 'Long',
    title: 'Go through it in full',
    promise: 'Detailed sections with key terms',
  },
};
const OPTIONS = SUMMARY_LENGTHS.map((value) => ({ value, label: LENGTHS[value].label }));

export function SummaryTab(): ReactElement {
  const document = useOpenDocument();
  const summaries = useSummaries(document.id);
  const generate = useCommand(generateSummary);
  const [chosen, setChosen] = useState<SummaryLength>();
  if (!summaries) return <Loading />;

  const saved = (wanted: SummaryLength) => summaries.find((summary) => summary.length === wanted);
  const length = chosen ?? SUMMARY_LENGTHS.find(saved) ?? 'short';
  const summary = saved(length);
  const { title, promise } = LENGTHS[length];
  const action = {
    slot: summarySlot(document.id, length),
    working: 'Writing your summary',
    onPress: () => generate(document, length),
  };

  return (
    <>
      <Dock style={styles.lengths}>
        <Selector label="Summary length" options={OPTIONS} value={length} onChange={setChosen} />
      </Dock>
      {summary ? (
        <PageBody key={summary.id} scrollsChildToFocus={false} style={styles.body}>
          <SummaryView summary={summary} />
          <ActionControl {...action} label="Regenerate" icon={RefreshCw} look="tinted" />
        </PageBody>
      ) : (
        <>
          <PageBody>
            <Spotlight
              icon={NotepadText}
              title={title}
              message={`${promise}, in up to ${counted(summaryWordLimit(length, document.wordCount), 'word')}.`}
            >
              <CoverageNote />
            </Spotlight>
          </PageBody>
          <Dock>
            <ActionControl {...action} label="Generate" icon={Sparkles} />
          </Dock>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lengths: { paddingTop: space.md, paddingBottom: space.sm },
  body: { paddingTop: space.xs },
});
