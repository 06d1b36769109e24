// Lets `tsx src/main.ts` run without a build, which puts the bundled relay under this name.
import { register } from 'tsx/esm/api';

register();
await import('./relay.worker.ts');
