import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DocumentScreen } from '../../../src/components/document/DocumentScreen';

export default function DocumentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentScreen key={id} id={id} />;
}
