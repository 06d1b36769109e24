import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenDocument } from '../../features/documents/documents';
import { counted, namePages } from '../../lib/wording';
import { readable, space } from '../../theme/tokens';
import { Pill } from '../Pill';
import { layout, Row } from '../Stacks';
import { Typography } from '../Typography';
import { OriginalPdf } from './OriginalPdf';
import { Reader, type ReaderProps } from './Reader';

export function TextTab({ passage, visit = '' }: ReaderProps): ReactElement {
  const { originalFilePath, wordCount, unreadPages } = useOpenDocument();
  // Tied to the visit, so that "Show in text" always lands on the text.
  const [originalDuring, setOriginalDuring] = useState<string | null>(null);
  const original = originalDuring === visit;

  return (
    <>
      {originalFilePath && (
        <Row style={styles.toolbar}>
          <Typography
            variant="label"
            tone={unreadPages.length > 0 ? 'amber' : 'secondary'}
            style={layout.fill}
          >
            {unreadPages.length > 0
              ? `${namePages(unreadPages)} not included`
              : counted(wordCount, 'word')}
          </Typography>
          <Pill
            label={original ? 'View text' : 'View original'}
            icon={original ? BookOpen : FileText}
            hue="violet"
            onPress={() => setOriginalDuring(original ? null : visit)}
          />
        </Row>
      )}
      {originalFilePath && original ? (
        <OriginalPdf path={originalFilePath} />
      ) : (
        <Reader passage={passage} visit={visit} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { ...readable, paddingHorizontal: space.lg + space.xs, paddingVertical: space.xs },
});
