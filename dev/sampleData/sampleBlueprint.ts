import { createBlueprint } from '@test/factories';

import type { BlueprintContent } from '@/types/workshop';

const blueprintId = 'sample-marble-run';

const PARTS = [
  { name: 'Plate 6 × 8', code: '3036', colorHex: '#237841', quantity: 1 },
  { name: 'Brick 2 × 4', code: '3001', colorHex: '#FE8A18', quantity: 12 },
  { name: 'Slope 45° 2 × 2', code: '3039', colorHex: '#36AEBF', quantity: 6 },
  { name: 'Brick 1 × 6', code: '3009', colorHex: '#F2CD37', quantity: 4 },
  { name: 'Glass marble', colorHex: '#7C3AED', quantity: 2 },
];

/** Step n uses part n. */
const STEP_TEXTS = [
  'Lay the green plate down with a short side toward you.',
  'Stack three orange towers, each two bricks shorter than the one behind it.',
  'Cap the towers with slopes, all facing you.',
  'Run a yellow rail down both sides.',
  'Let the marbles go from the top.',
];

const parts = PARTS.map((part, index) => ({
  ...part,
  id: `${blueprintId}-part-${index + 1}`,
  blueprintId,
}));

const steps = STEP_TEXTS.map((text, index) => ({
  id: `${blueprintId}-step-${index + 1}`,
  blueprintId,
  index: index + 1,
  text,
}));

export const sampleBlueprintContent: BlueprintContent = {
  blueprints: [createBlueprint({ id: blueprintId, title: 'Marble Run', category: 'architecture' })],
  parts,
  steps,
  stepParts: parts.map((part, index) => ({
    stepId: steps[index].id,
    partId: part.id,
    quantity: part.quantity,
  })),
};
