import type { Router } from 'express';
import { contractRoute, type RouteContext } from '../../middleware/contractRoute';
import { recognisePages } from './ocr.service';

export function ocrRoutes(context: RouteContext): Router {
  return contractRoute('ocr', recognisePages, context);
}
