import type { ModelSource } from '../../../authoring';
import { blueHouse } from './blueHouse';
import { darkRedHouse } from './darkRedHouse';
import { quay, streetAndBoat } from './waterfront';
import { yellowHouse } from './yellowHouse';

export const model: ModelSource = {
  title: 'Old Town Canal Houses',
  description:
    'Three tall, narrow houses, each with a fancy top of its own and a beam for lifting furniture. ' +
    'A canal boat is tied up beside the lamplit street.',
  stages: [quay, blueHouse, darkRedHouse, yellowHouse, streetAndBoat],
};
