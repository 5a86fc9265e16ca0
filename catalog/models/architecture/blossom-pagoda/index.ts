import type { ModelSource } from '../../../authoring';
import { garden } from './garden';
import { platform } from './platform';
import { hall, secondTier, thirdTier, topTier } from './tiers';

export const model: ModelSource = {
  title: 'Cherry Blossom Pagoda',
  description:
    'Four tiers of sweeping, gold-tipped roofs rise to a golden spire. ' +
    'In the garden, a red bridge crosses the fish pond beside a cherry tree in bloom.',
  stages: [platform, hall, secondTier, thirdTier, topTier, garden],
};
