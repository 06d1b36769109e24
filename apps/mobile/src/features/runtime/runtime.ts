import type { Store } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Queue } from '../../lib/createQueue';
import type { Database } from '../../lib/db/database';
import type { Billing, DeviceServices } from '../../lib/services';
import type { LiveState } from '../../store/store';
import type { Gate } from '../actions/gate';

/** The started app, as features see it. The relay client is left out: only the gate holds it. */
export interface Runtime extends Omit<DeviceServices, 'connect'> {
  database: Database;
  billing: Billing | null;
  gate: Gate;
  /** For work that changes both files and the rows that name them, which no transaction can span. */
  changeOriginals: Queue;
  store: Store<LiveState>;
  queryClient: QueryClient;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('The app has not started.');
  return runtime;
}
