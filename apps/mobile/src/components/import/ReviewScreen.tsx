import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useActionStatus } from '../../features/actions/useActionStatus';
import { titleFault } from '../../features/documents/title';
import { isInTray, useDraft } from '../../features/import/draft';
import type { Draft } from '../../features/import/draftSql';
import { NO_READABLE_TEXT } from '../../features/import/parts';
import { recognitionSlot } from '../../features/import/recognition';
import { useDraftEditor } from '../../features/import/useDraftEditor';
import { openSavedDocument } from '../../features/navigation/navigation';
import { namePages } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Field } from '../Field';
import { Loading } from '../Loading';
import { Dock, Page, PageBody } from '../Page';
import { PageHeader } from '../PageHeader';
import { DiscardDraft } from './DiscardDraft';
import { Leave } from './Leave';
import { SectionEditor } from './SectionEditor';
import { UnreadPages } from './UnreadPages';

interface ReviewProps {
  draft: Draft;
  saving: boolean;
  onSaving: (draft: Draft | null) => void;
}

function Review({ draft, saving, onSaving }: ReviewProps): ReactElement {
  const editor = useDraftEditor(draft);
  const recognising = useActionStatus(recognitionSlot(draft.id)).running;
  const [checked, setChecked] = useState(false);
  const fault = titleFault(editor.title);

  async function save(): Promise<void> {
    setChecked(true);
    if (fault) return;
    onSaving(draft);
    if (await editor.save()) openSavedDocument(draft.id);
    else onSaving(null);
  }

  return (
    <Page>
      <PageHeader title="Review text">
        <DiscardDraft />
      </PageHeader>
      <PageBody style={styles.body}>
        {draft.unreadPages.length > 0 && <UnreadPages draft={draft} />}
        {draft.blankPages.length > 0 && (
          <Banner
            kind="warning"
            message={`${NO_READABLE_TEXT} on ${namePages(draft.blankPages).toLowerCase()}`}
          />
        )}
        {draft.sections.length > 0 && (
          <Field
            label="Title"
            value={editor.title}
            onChangeText={editor.setTitle}
            error={checked || editor.title ? fault : null}
          />
        )}
        <SectionEditor sections={draft.sections} editor={editor} />
      </PageBody>
      <Dock>
        <Button
          label="Save"
          disabled={saving || recognising || editor.wordCount === 0}
          onPress={save}
        />
      </Dock>
    </Page>
  );
}

export function ReviewScreen(): ReactElement {
  const stored = useDraft();
  // Saving ends the draft; the screen keeps showing it until the document opens.
  const [beingSaved, setBeingSaved] = useState<Draft | null>(null);
  const draft = beingSaved ?? stored;
  if (draft === undefined) return <Loading />;
  if (draft === null) return <Leave />;
  if (isInTray(draft)) return <Redirect href="/import/pages" />;
  return (
    <Review key={draft.id} draft={draft} saving={beingSaved !== null} onSaving={setBeingSaved} />
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingTop: space.sm, paddingBottom: space.xs },
});
