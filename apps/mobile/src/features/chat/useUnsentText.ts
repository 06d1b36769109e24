import { useDispatch } from 'react-redux';
import { useStoreValue } from '../../store/store';
import { unsentSlice } from './unsentSlice';

export function useUnsentText(documentId: string): [text: string, setText: (text: string) => void] {
  const dispatch = useDispatch();
  return [
    useStoreValue(({ unsent }) => unsent[documentId] ?? ''),
    (text) => dispatch(unsentSlice.actions.typed({ documentId, text })),
  ];
}
