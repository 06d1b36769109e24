import { Router } from 'express';

export function fetchUrlRoutes(): Router {
  return Router();
}
