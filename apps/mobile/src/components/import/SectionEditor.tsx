import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSectionText } from '../../features/import/draft';
import type { Draft } from '../../features/import/draftSql';
import type { DraftEditor } from '../../features/import/useDraftEditor';
import { counted } from '../../lib/wording';
import { Banner } from '../Banner';
import { TextBox } from '../Field';
import { IconButton } from '../IconButton';
import { Column, layout, Row } from '../Stacks';
import { Typography } from '../Typography';

const UNREADABLE = '\ufffd';

function SectionInput({ id, editor }: { id: string; editor: DraftEditor }): ReactElement {
  const stored = useSectionText(id);
  const text = editor.typedIn(id) ?? stored;
  return (
    <>
      {text?.includes(UNREADABLE) && (
        <Banner kind="warning" message={`Signs that could not be read show as ${UNREADABLE}`} />
      )}
      <TextBox
        aria-label="Text"
        placeholder={text === undefined ? undefined : 'Paste or type the text here'}
        multiline
        autoCorrect={false}
        editable={text !== undefined}
        value={text ?? ''}
        onChangeText={(typed) => editor.setText(id, typed)}
        style={styles.input}
      />
    </>
  );
}

/** The draft's text, one section at a time: a phone's text input cannot hold a whole book. */
export function SectionEditor({
  sections,
  editor,
}: {
  sections: Draft['sections'];
  editor: DraftEditor;
}): ReactElement | null {
  const [index, setIndex] = useState(0);
  const section = sections[index];
  if (!section) return null;
  return (
    <Column gap="xs" style={styles.editor}>
      <Row justify="space-between">
        <Typography variant="label" tone="secondary">
          Text
        </Typography>
        <Typography variant="label" tone="secondary">
          {counted(editor.wordCount, 'word')}
        </Typography>
      </Row>
      <SectionInput key={section.id} id={section.id} editor={editor} />
      {sections.length > 1 && (
        <Row>
          <IconButton
            label="Previous section"
            icon={ChevronLeft}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Typography
            variant="label"
            centred
            style={layout.fill}
          >{`Section ${index + 1} of ${sections.length}`}</Typography>
          <IconButton
            label="Next section"
            icon={ChevronRight}
            disabled={index === sections.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1 },
  input: { flexGrow: 1, height: 150 },
});
