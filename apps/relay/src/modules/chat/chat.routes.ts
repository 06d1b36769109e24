import type { Router } from 'express';
import { contractRoute, type RouteContext } from '../../middleware/contractRoute';
import { answerQuestion } from './chat.service';

export function chatRoutes(context: RouteContext): Router {
  return contractRoute('chat', answerQuestion, context);
}
