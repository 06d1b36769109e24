import { Router } from 'express';

export function ocrRoutes(): Router {
  return Router();
}
