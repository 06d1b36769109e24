// What has been typed into each document's chat but not sent, kept while the learner is elsewhere.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const unsentSlice = createSlice({
  name: 'unsent',
  initialState: {} as Record<string, string>,
  reducers: {
    typed(state, { payload }: PayloadAction<{ documentId: string; text: string }>) {
      state[payload.documentId] = payload.text;
    },
  },
});
