import type { Pile } from '../../features/cards/revision';
import type { Hue } from '../../theme/tokens';

export const PILE_LOOKS: Record<Pile, { label: string; hue: Hue }> = {
  unknown: { label: 'Not known', hue: 'rose' },
  due: { label: 'Due', hue: 'amber' },
  new: { label: 'New', hue: 'sky' },
  known: { label: 'Known', hue: 'emerald' },
};
