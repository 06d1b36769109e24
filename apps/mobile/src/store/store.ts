// State that outlives a screen but is not stored. What is stored lives in SQLite alone.
import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { progressSlice } from '../features/actions/progressSlice';
import { toastSlice } from '../features/toast/toastSlice';

const reducer = combineSlices(progressSlice, toastSlice);

export type LiveState = ReturnType<typeof reducer>;

export function createStore(): Store<LiveState> {
  return configureStore({ reducer });
}

export const useStoreValue = useSelector.withTypes<LiveState>();
