// What the model is told for a quiz. It never orders the options, so it cannot favour a position.
import { z } from 'zod';

export const QUIZ_RULES = `You write multiple-choice questions that test whether a learner understood a study text.

# Questions
Choose the most important ideas from the beginning, middle and end of the sentences you are given, a different one for each question, the best first. Prefer causes, differences and meanings to trivia. If they hold too few, write fewer, or none.
- "source": the numbers of the one to three adjacent sentences that state the answer.
- "question": clear on its own, and without the answer's key words.
- "answer": the one right option, in a few words.
- "wrong": three options that tempt someone who has not studied, but that the document shows to be false. Give them the form, detail and length of the answer; mostly make one a little longer than it.
- "explanation": one sentence on why the answer is right.
Options get shuffled: no letters or positions, no "all of the above", "none of these" or "both".
The form: {"language":"English","questions":[{"source":[12],"question":"What does the length of a bee's dance signal?","answer":"How far away the food is","wrong":["How sweet the nectar there is","How many bees are needed","How soon it will rain"],"explanation":"Bees dance longer for food that lies farther off."}]}`;

export const QUIZ_REMINDER =
  'The answer must not be longer or more detailed than the wrong options.';

// The source comes first, so that the question is written from it.
export const writtenQuestion = z.object({
  source: z.array(z.number()),
  question: z.string(),
  answer: z.string(),
  wrong: z.array(z.string()),
  explanation: z.string(),
});
export type WrittenQuestion = z.infer<typeof writtenQuestion>;
