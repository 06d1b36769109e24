import { memo, type ReactElement } from 'react';
import { useMarkdown } from 'react-native-marked';
import { StudyTokenizer } from '../../lib/markdown';
import { Column } from '../Stacks';
import { StudyRenderer, type Drawing } from './StudyRenderer';

export const MarkdownText = memo(function MarkdownText(drawing: Drawing): ReactElement {
  const blocks = useMarkdown(drawing.markdown, {
    renderer: new StudyRenderer(drawing),
    tokenizer: new StudyTokenizer(),
  });
  return <Column gap="sm">{blocks}</Column>;
});
