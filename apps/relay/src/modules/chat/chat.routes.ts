import { Router } from 'express';

export function chatRoutes(): Router {
  return Router();
}
