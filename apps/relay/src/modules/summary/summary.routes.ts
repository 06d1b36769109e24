import type { Router } from 'express';
import { contractRoute, type RouteContext } from '../../middleware/contractRoute';
import { summarise } from './summary.service';

export function summaryRoutes(context: RouteContext): Router {
  return contractRoute('summary', summarise, context);
}
