import Layers from 'lucide-react-native/icons/layers';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { keepAsCards } from '../../features/cards/deck';
import type { Quiz } from '../../features/quiz/quizSql';
import { changeRound } from '../../features/quiz/quizzes';
import { missedIn, reshuffledRound } from '../../features/quiz/round';
import { useCommand } from '../../features/runtime/hooks';
import { CoverageNote } from '../ai/CoverageNote';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { Glyph } from '../Glyph';
import { Dock, PageBody } from '../Page';
import { Column, layout } from '../Stacks';
import { StatTiles } from '../StatTiles';
import { Typography } from '../Typography';
import { EarlierScores } from './EarlierScores';
import { MissedQuestion } from './MissedQuestion';

const PRAISE = {
  perfect: { icon: Trophy, hue: 'amber', words: 'Every one right' },
  good: { icon: Trophy, hue: 'amber', words: 'Well done' },
  growing: { icon: Sprout, hue: 'emerald', words: 'Now you know what to revise' },
} as const;

export function ScoreReport({
  quiz,
  onNewQuiz,
}: {
  quiz: Quiz;
  onNewQuiz: () => void;
}): ReactElement {
  const change = useCommand(changeRound);
  const keep = useCommand(keepAsCards);
  const { documentId, questions, round } = quiz;
  const missed = missedIn(questions, round.answers);
  const score = questions.length - missed.length;
  const percent = Math.round((100 * score) / questions.length);
  const praise = percent < 60 ? PRAISE.growing : PRAISE[percent === 100 ? 'perfect' : 'good'];

  function retry(): void {
    const fresh = reshuffledRound(questions);
    void change(documentId, () => fresh);
  }

  function addMissedToCards(): void {
    const cards = missed.map(({ question: { prompt, options, correctIndex, source } }) => ({
      front: prompt,
      back: options[correctIndex] ?? '',
      source,
    }));
    void keep(documentId, cards);
  }

  return (
    <>
      <PageBody>
        <Column gap="xs" style={layout.centre}>
          <Glyph icon={praise.icon} tone={praise.hue} size={56} />
          <Typography
            role="heading"
            variant="score"
            centred
          >{`${score} out of ${questions.length}`}</Typography>
          <Typography tone="secondary" centred>
            {praise.words}
          </Typography>
        </Column>
        <StatTiles
          stats={[
            { label: 'Right', value: score, hue: 'emerald' },
            { label: 'Missed', value: missed.length, hue: 'rose' },
            { label: 'Score', value: `${percent}%`, hue: 'violet' },
          ]}
        />
        <CoverageNote coveredWords={quiz.coveredWords} />
        {missed.length > 0 && (
          <>
            <Typography role="heading" variant="heading">
              Missed questions
            </Typography>
            {missed.map((miss) => (
              <MissedQuestion key={miss.question.id} {...miss} />
            ))}
            <Button
              label="Add missed to cards"
              icon={Layers}
              look="tinted"
              hue="pink"
              onPress={addMissedToCards}
            />
          </>
        )}
        <EarlierScores documentId={documentId} quizId={quiz.id} />
      </PageBody>
      <Dock>
        <ButtonPair
          first={{ label: 'New quiz', look: 'tinted', onPress: onNewQuiz }}
          second={{ label: 'Retry', icon: RotateCw, onPress: retry }}
        />
      </Dock>
    </>
  );
}
