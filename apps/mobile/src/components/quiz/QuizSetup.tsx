import { QUIZ_SIZES, type QuizSize } from '@gistling/shared';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useOpenDocument } from '../../features/documents/documents';
import { generateQuiz, quizSlot } from '../../features/quiz/quizzes';
import { useCommand } from '../../features/runtime/hooks';
import { ActionControl } from '../ai/ActionControl';
import { CoverageNote } from '../ai/CoverageNote';
import { Button } from '../Button';
import { Dock, PageBody } from '../Page';
import { Selector } from '../Selector';
import { Spotlight } from '../Spotlight';

const SIZES = QUIZ_SIZES.map((value) => ({
  value,
  label: String(value),
  name: `${value} questions`,
}));

export function QuizSetup({ onResume }: { onResume?: () => void }): ReactElement {
  const document = useOpenDocument();
  const generate = useCommand(generateQuiz);
  const [size, setSize] = useState<QuizSize>(5);
  return (
    <>
      <PageBody>
        <Spotlight
          icon={ListChecks}
          hue="sky"
          title="Test yourself"
          message="Every answer comes with the passage behind it. How many questions?"
        >
          <Selector label="Number of questions" options={SIZES} value={size} onChange={setSize} />
          <CoverageNote />
          {onResume && <Button label="Back to your last quiz" look="bare" onPress={onResume} />}
        </Spotlight>
      </PageBody>
      <Dock>
        <ActionControl
          slot={quizSlot(document.id)}
          label="Generate"
          icon={Sparkles}
          working="Writing your questions"
          onPress={() => generate(document, size)}
        />
      </Dock>
    </>
  );
}
