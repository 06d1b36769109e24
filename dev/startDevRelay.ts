// The dev relay: the real one, open to the browser app, on Mistral or else on the stand-in model.
import type { RelayConfig } from '@gistling/relay/src/config/readConfig';
import { createRelay } from '@gistling/relay/src/createRelay';
import { serve } from '@gistling/relay/src/serve';
import { createLogger } from '@gistling/relay/src/services/logger';
import { createMistralModel } from '@gistling/relay/src/services/mistral/createMistralModel';
import cors from 'cors';
import express from 'express';
import { standInModel } from './standInModel';

export async function startDevRelay(config: RelayConfig, appOrigins: string[]): Promise<void> {
  const model = config.MISTRAL_API_KEY ? createMistralModel(config) : standInModel;
  const relay = createRelay({ model, config, logger: createLogger('warn') });
  await serve(express().use(cors({ origin: appOrigins }), relay), config);
}
