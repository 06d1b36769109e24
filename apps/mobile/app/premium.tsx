import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PremiumScreen } from '../src/components/premium/PremiumScreen';

export default function PremiumRoute(): ReactElement {
  return <PremiumScreen atLimit={useLocalSearchParams().reason === 'limit'} />;
}
