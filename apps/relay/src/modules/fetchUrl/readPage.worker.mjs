// Lets a thread load the worker from source. The build puts the bundled worker under this name.
import { tsImport } from 'tsx/esm/api';

export default (await tsImport('./readPage.worker.ts', import.meta.url)).default;
