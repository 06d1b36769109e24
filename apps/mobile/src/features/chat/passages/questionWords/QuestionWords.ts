/** The words of one language that name no topic in a question, each list between white space. */
export interface QuestionWords {
  /** Grammar, question words and the phrases of asking. */
  filler: string;
  /** Two in a row ask for an overview ("key terms"); one alone may be a topic ("What is a key?"). */
  general: string;
  /** How an overview is wanted ("a short summary"); elsewhere part of a topic ("short circuit"). */
  manner: string;
  /** Names for the document itself. */
  text: string;
  /** Each of these asks for an overview. */
  summary: string;
}
