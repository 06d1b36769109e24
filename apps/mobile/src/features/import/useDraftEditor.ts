import { countWords } from '@gistling/shared';
import { useRef, useState } from 'react';
import { useCommand } from '../runtime/hooks';
import { saveDraft, spreadSection, storeEdits, type DraftEdits } from './draft';
import type { Draft } from './draftSql';
import { SECTION_CHARS } from './parts';
import { suggestTitle } from './suggestTitle';

/** An untitled draft gets a title once it has this much text, as after pasting. */
const PASTED_CHARS = 120;

export interface DraftEditor {
  title: string;
  wordCount: number;
  /** What has been typed into a section since the screen opened. */
  typedIn(sectionId: string): string | undefined;
  setTitle(title: string): void;
  setText(sectionId: string, text: string): void;
  save(): Promise<boolean>;
}

const merged = (a: DraftEdits | null, b: DraftEdits): DraftEdits => ({
  ...a,
  ...b,
  sections: { ...a?.sections, ...b.sections },
});

/** Shows each edit at once and stores it behind the learner's back, one write at a time. */
export function useDraftEditor(draft: Draft): DraftEditor {
  const store = useCommand(storeEdits);
  const spread = useCommand(spreadSection);
  const save = useCommand(saveDraft);
  const [edits, setEdits] = useState<DraftEdits>({ sections: {} });
  const unstored = useRef<DraftEdits | null>(null);
  const storing = useRef(false);

  async function edit(change: DraftEdits): Promise<void> {
    setEdits((earlier) => merged(earlier, change));
    unstored.current = merged(unstored.current, change);
    if (storing.current) return;
    storing.current = true;
    while (unstored.current) {
      const batch: DraftEdits = unstored.current;
      unstored.current = null;
      await store(draft.id, batch);
    }
    storing.current = false;
  }

  const title = edits.title ?? draft.title;
  return {
    title,
    wordCount: draft.sections.reduce(
      (sum, stored) => sum + (edits.sections[stored.id] ?? stored).wordCount,
      0,
    ),
    typedIn: (sectionId) => edits.sections[sectionId]?.text,
    setTitle: (typed) => void edit({ title: typed, sections: {} }),
    setText(sectionId, text) {
      if (!title && text.length > PASTED_CHARS)
        void edit({ title: suggestTitle(text), sections: {} });
      if (text.length > 2 * SECTION_CHARS) void spread(draft.id, sectionId, text);
      else void edit({ sections: { [sectionId]: { text, wordCount: countWords(text) } } });
    },
    // All edits go along, so that none is lost to a write that failed or is still waiting.
    save: () => save(draft.id, edits),
  };
}
