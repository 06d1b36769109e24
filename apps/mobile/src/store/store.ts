// State that outlives a screen but is not stored. What is stored lives in SQLite alone.
import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { progressSlice } from '../features/actions/progressSlice';
import { sessionSlice } from '../features/cards/sessionSlice';
import { unsentSlice } from '../features/chat/unsentSlice';
import { toastSlice } from '../features/toast/toastSlice';

const reducer = combineSlices(progressSlice, sessionSlice, unsentSlice, toastSlice);

export type LiveState = ReturnType<typeof reducer>;

export function createStore(): Store<LiveState> {
  // Nothing here is persisted, so a card's dates may stay dates.
  return configureStore({
    reducer,
    middleware: (defaults) => defaults({ serializableCheck: false }),
  });
}

export const useStoreValue = useSelector.withTypes<LiveState>();
