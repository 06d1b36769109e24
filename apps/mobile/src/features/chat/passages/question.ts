// Reads what a question asks for: a topic, an overview, both, or nothing of its own ("and why?").
import { readWords, type Role, type Word } from './questionWords/readWords';
import { termsOf } from './terms';

export interface Asked {
  /** An ISO 639-1 code, guessed from the question words; English where there are none. */
  language: string;
  /** All of its terms, in order. */
  wording: string[];
  /** The distinct terms worth looking for. */
  terms: string[];
  /** False where those are only general words, as in "put that in simple terms". */
  namesTopic: boolean;
  /** Whether it wants a broad view: of the topic, or of the whole text if it names none. */
  overview: boolean;
}

/** The 3 of "in 3 sentences", unlike that of "chapter 3's main points". */
function isAmount({ term }: Word, at: number, all: Word[]): boolean {
  return /^\d{1,3}$/.test(term) && all[at + 1]?.role === 'general' && all[at - 1]?.role !== 'text';
}

export function readQuestion(question: string): Asked {
  const wording = termsOf(question);
  const reading = readWords(question, wording);
  const words = reading.words.filter(
    (word, at, all) => word.role !== 'filler' && !isAmount(word, at, all),
  );
  const withRole = (role: Role): Word[] => words.filter((word) => word.role === role);
  const namesTopic = withRole('topic').length > 0;
  const overview =
    withRole('summary').length > 0 ||
    (withRole('text').length > 0 && !namesTopic) ||
    words.some(({ role }, at) => role === 'general' && words[at + 1]?.role === 'general');

  // "What does the text say about keys?" and "What is the text's theme?" look alike.
  const mayBeTopic = !namesTopic && words.length === withRole('text').length + 1;
  const sought = overview ? withRole(mayBeTopic ? 'general' : 'topic') : words;
  const terms = [...new Set(sought.map(({ term }) => term))];
  return { language: reading.language, wording, terms, namesTopic, overview };
}
