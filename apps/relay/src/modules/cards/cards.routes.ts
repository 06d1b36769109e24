import { Router } from 'express';

export function cardsRoutes(): Router {
  return Router();
}
