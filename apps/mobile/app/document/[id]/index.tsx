import { rangeSchema } from '@gistling/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TextTab } from '../../../src/components/document/TextTab';

export default function TextRoute(): ReactElement {
  const { start, end, visit } = useLocalSearchParams<Record<'start' | 'end' | 'visit', string>>();
  const passage = rangeSchema.safeParse({ start: Number(start), end: Number(end) }).data;
  return <TextTab passage={passage} visit={visit} />;
}
