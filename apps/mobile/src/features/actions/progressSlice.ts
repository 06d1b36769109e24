// How far each running action has come, kept here so that it outlives the screen that started it.
import type { Progress } from '@gistling/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActionSlot } from './action';

interface Advance {
  progress?: Progress;
  streamed?: string;
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState: {} as Record<ActionSlot, Advance>,
  reducers: {
    progressed(state, { payload }: PayloadAction<{ slot: ActionSlot; progress: Progress }>) {
      (state[payload.slot] ??= {}).progress = payload.progress;
    },
    streamed(state, { payload }: PayloadAction<{ slot: ActionSlot; text: string }>) {
      const advance = (state[payload.slot] ??= {});
      advance.streamed = (advance.streamed ?? '') + payload.text;
    },
    ended(state, { payload: slot }: PayloadAction<ActionSlot>) {
      delete state[slot];
    },
  },
});
