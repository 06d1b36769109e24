import { wasSent, type QuizSize } from '@gistling/shared';
import { quizAttempts, quizzes, type QuizRound } from '../../lib/db/schema';
import { Problem } from '../../lib/Problem';
import type { ActionOutcome, ActionSlot } from '../actions/action';
import type { StudyDocument } from '../documents/documentsSql';
import { studyText } from '../documents/studyText';
import { useStored } from '../runtime/hooks';
import type { Runtime } from '../runtime/runtime';
import { showThenStore, type StoredQuery } from '../runtime/storedQueries';
import {
  insertQuiz,
  readAttempts,
  readLatestQuiz,
  updateRound,
  type Attempt,
  type NewQuiz,
  type Quiz,
} from './quizSql';

const TOO_FEW_VALID = new Problem('Not enough good questions could be made from this text.', {
  retryable: true,
});

const quizQuery = (documentId: string): StoredQuery<Quiz | null> => ({
  key: [documentId, 'quiz'],
  tables: [quizzes],
  read: (sql) => readLatestQuiz(sql, documentId),
});

export function useLatestQuiz(documentId: string): Quiz | null | undefined {
  return useStored(quizQuery(documentId));
}

export function useAttempts(documentId: string): Attempt[] | undefined {
  return useStored({
    key: [documentId, 'attempts'],
    tables: [quizAttempts],
    read: (sql) => readAttempts(sql, documentId),
  });
}

export function quizSlot(documentId: string): ActionSlot {
  return `${documentId}/quiz`;
}

export function generateQuiz(
  { gate }: Runtime,
  document: StudyDocument,
  count: QuizSize,
): Promise<ActionOutcome> {
  return gate.run<NewQuiz>(quizSlot(document.id), {
    async work({ send, wordLimit, onProgress }) {
      const { chunks, coveredWords } = studyText(document, wordLimit);
      const result = await send('quiz', { chunks, count }, { onProgress });
      const questions = result.questions
        .filter(({ source }) => wasSent(source, chunks))
        .slice(0, count);
      if (questions.length < count / 2) throw TOO_FEW_VALID;
      return { documentId: document.id, questionCount: count, coveredWords, questions };
    },
    retryOnceIf: (error) => error === TOO_FEW_VALID,
    save: insertQuiz,
  });
}

export function changeRound(
  runtime: Runtime,
  documentId: string,
  change: (round: QuizRound) => QuizRound,
): Promise<void> {
  return showThenStore(
    runtime,
    quizQuery(documentId),
    (quiz) => quiz && { ...quiz, round: change(quiz.round) },
    (sql) => updateRound(sql, documentId, change),
  );
}
