import type { Router } from 'express';
import { contractRoute, type RouteContext } from '../../middleware/contractRoute';
import { createFetchUrl, PAGE_LIMITS } from './fetchUrl.service';

export function fetchUrlRoutes(context: RouteContext): Router {
  return contractRoute('fetchUrl', createFetchUrl(PAGE_LIMITS), context);
}
