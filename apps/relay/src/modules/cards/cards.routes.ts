import type { Router } from 'express';
import { contractRoute, type RouteContext } from '../../middleware/contractRoute';
import { makeCards } from './cards.service';

export function cardsRoutes(context: RouteContext): Router {
  return contractRoute('cards', makeCards, context);
}
