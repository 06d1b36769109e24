import { Router } from 'express';

export function summaryRoutes(): Router {
  return Router();
}
