import type { SourcedQuestion, QuizSize } from '@gistling/shared';
import { desc, eq, getTableColumns, sql as raw } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import type { Sql } from '../../lib/db/database';
import { nextPosition } from '../../lib/db/nextPosition';
import { quizAttempts, quizQuestions, quizzes, type QuizRound } from '../../lib/db/schema';
import { completeAnswers, firstRound, missedIn } from './round';

export type Question = typeof quizQuestions.$inferSelect;
export type Attempt = typeof quizAttempts.$inferSelect;
export type Quiz = typeof quizzes.$inferSelect & { questions: Question[] };

export interface NewQuiz {
  documentId: string;
  questionCount: QuizSize;
  coveredWords: number;
  questions: SourcedQuestion[];
}

export async function insertQuiz(sql: Sql, { questions, ...quiz }: NewQuiz): Promise<void> {
  const quizId = randomUUID();
  await sql.insert(quizzes).values({
    ...quiz,
    id: quizId,
    round: firstRound(questions),
    createdAt: new Date(),
    position: await nextPosition(sql, quizzes, quiz.documentId),
  });
  await sql
    .insert(quizQuestions)
    .values(
      questions.map((question, position) => ({ ...question, id: randomUUID(), quizId, position })),
    );
}

export async function readLatestQuiz(sql: Sql, documentId: string): Promise<Quiz | null> {
  const [quiz] = await sql
    .select()
    .from(quizzes)
    .where(eq(quizzes.documentId, documentId))
    .orderBy(desc(quizzes.position))
    .limit(1);
  if (!quiz) return null;
  const questions = await sql
    .select()
    .from(quizQuestions)
    .where(eq(quizQuestions.quizId, quiz.id))
    .orderBy(quizQuestions.position);
  return { ...quiz, questions };
}

/** Changes the latest quiz's round. The answer that completes it also records the attempt. */
export async function updateRound(
  sql: Sql,
  documentId: string,
  change: (round: QuizRound) => QuizRound,
): Promise<void> {
  const quiz = await readLatestQuiz(sql, documentId);
  if (!quiz) return;
  const round = change(quiz.round);
  await sql.update(quizzes).set({ round }).where(eq(quizzes.id, quiz.id));
  const answers = completeAnswers(round);
  if (!answers || completeAnswers(quiz.round)) return;
  await sql.insert(quizAttempts).values({
    id: randomUUID(),
    quizId: quiz.id,
    answers,
    score: answers.length - missedIn(quiz.questions, answers).length,
    finishedAt: new Date(),
  });
}

/** The attempts at all of a document's quizzes, latest first. */
export function readAttempts(sql: Sql, documentId: string): Promise<Attempt[]> {
  return sql
    .select(getTableColumns(quizAttempts))
    .from(quizAttempts)
    .innerJoin(quizzes, eq(quizzes.id, quizAttempts.quizId))
    .where(eq(quizzes.documentId, documentId))
    .orderBy(desc(raw`${quizAttempts}.rowid`));
}
