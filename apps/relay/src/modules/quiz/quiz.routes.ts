import type { Router } from 'express';
import { contractRoute, type RouteContext } from '../../middleware/contractRoute';
import { makeQuiz } from './quiz.service';

export function quizRoutes(context: RouteContext): Router {
  return contractRoute('quiz', makeQuiz, context);
}
