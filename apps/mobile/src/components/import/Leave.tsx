import { useFocusEffect } from 'expo-router';
import { goBack } from '../../features/navigation/navigation';

/** Stands in for a screen whose draft is gone, and goes back. */
export function Leave(): null {
  useFocusEffect(goBack);
  return null;
}
