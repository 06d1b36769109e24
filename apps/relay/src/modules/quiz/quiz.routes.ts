import { Router } from 'express';

export function quizRoutes(): Router {
  return Router();
}
