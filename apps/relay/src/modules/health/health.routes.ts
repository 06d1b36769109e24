import { Router } from 'express';

export function healthRoutes(): Router {
  return Router().get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
}
