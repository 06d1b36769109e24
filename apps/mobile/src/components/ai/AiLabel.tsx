import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { openAiExplanation } from '../../features/navigation/navigation';
import { Glyph } from '../Glyph';
import { layout, Row } from '../Stacks';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

export function AiLabel(): ReactElement {
  return (
    <Touchable
      aria-label="AI-generated"
      accessibilityHint="Explains how AI processing works"
      onPress={openAiExplanation}
      style={layout.row}
    >
      <Row gap="xs">
        <Glyph icon={Sparkles} tone="violet" size={15} />
        <Typography variant="label" tone="violet">
          AI-generated
        </Typography>
      </Row>
    </Touchable>
  );
}
