// Each document's card session, kept while the learner looks at another tab or screen.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CardProgress } from './revision';

export interface Mark {
  cardId: string;
  known: boolean;
  /** For Undo. */
  before: CardProgress;
}

export interface Session {
  cardIds: string[];
  marks: Mark[];
}

type For<Payload> = PayloadAction<Payload & { documentId: string }>;

export const sessionSlice = createSlice({
  name: 'cardSessions',
  initialState: {} as Record<string, Session>,
  reducers: {
    started(state, { payload }: For<{ cardIds: string[] }>) {
      state[payload.documentId] = { cardIds: payload.cardIds, marks: [] };
    },
    marked(state, { payload }: For<{ mark: Mark }>) {
      state[payload.documentId]?.marks.push(payload.mark);
    },
    unmarked(state, { payload }: For<{ cardId: string }>) {
      const session = state[payload.documentId];
      if (session) session.marks = session.marks.filter(({ cardId }) => cardId !== payload.cardId);
    },
    closed(state, { payload: documentId }: PayloadAction<string>) {
      delete state[documentId];
    },
  },
});
