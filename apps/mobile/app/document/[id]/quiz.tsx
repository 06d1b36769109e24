export { QuizTab as default } from '../../../src/components/quiz/QuizTab';
