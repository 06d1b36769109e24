import type { Progress } from '@gistling/shared';
import { useEffect, useRef, useState } from 'react';
import { pickFile } from '../../lib/pickers';
import { asProblem, type Problem } from '../../lib/Problem';
import { useRuntime } from '../runtime/runtime';
import type { Draft } from './draftSql';
import { importPdf, importTextFile } from './importFile';
import { addPictures } from './tray';

export type LocalSource = 'scan' | 'image' | 'pdf' | 'file';

export interface LocalImport {
  /** Null while nothing is being read; a total of 0 while the number of pages is unknown. */
  progress: Progress | null;
  problem: Problem | null;
  /** Resolves to whether something reached the draft. */
  start(source: LocalSource, into?: { tray: Draft; retake?: string }): Promise<boolean>;
  cancel(): void;
  dismiss(): void;
}

// Phones know no one type for Markdown, so any file can be chosen and its name is checked.
const PICKER_TYPES = { pdf: ['application/pdf'], file: ['*/*'] };

/** Runs the imports that happen on the phone itself, with their progress, failure and Cancel. */
export function useLocalImport(): LocalImport {
  const runtime = useRuntime();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  return {
    progress,
    problem,
    cancel: () => running.current?.abort(),
    dismiss: () => setProblem(null),
    async start(source, into) {
      if (running.current) return false;
      running.current = new AbortController();
      const watch = { signal: running.current.signal, onProgress: setProgress };
      setProblem(null);
      try {
        if (source === 'scan' || source === 'image') {
          return (await addPictures(runtime, { source, ...into }, watch)) && !watch.signal.aborted;
        }
        const file = await pickFile(runtime.files, PICKER_TYPES[source]);
        if (!file) return false;
        setProgress({ done: 0, total: 0 });
        await (source === 'pdf' ? importPdf(runtime, file, watch) : importTextFile(runtime, file));
        return !watch.signal.aborted;
      } catch (error) {
        if (!watch.signal.aborted) setProblem(asProblem(error));
        return false;
      } finally {
        running.current = null;
        setProgress(null);
      }
    },
  };
}
