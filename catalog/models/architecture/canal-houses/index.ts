import type { ModelSource } from '../../../authoring';
import { blueHouse, brickHouse, yellowHouse } from './houses';
import { quay, streetAndBoat } from './waterfront';

export const model: ModelSource = {
  title: 'Old Town Canal Houses',
  description:
    'Three tall merchants’ houses, with a neck gable, a stepped gable and a bell gable, each with its own hoist. ' +
    'A canal boat is moored at the lamplit quay.',
  stages: [quay, blueHouse, brickHouse, yellowHouse, streetAndBoat],
};
