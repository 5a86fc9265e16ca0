import type { ModelSource } from '../../../authoring';
import { boiler, fittings } from './boiler';
import { cab } from './cab';
import { cowcatcher, frames } from './frames';
import { tender } from './tender';

export const model: ModelSource = {
  title: 'Evergreen Steam Locomotive',
  description:
    'A frontier train engine with a red cowcatcher, a brass-banded boiler and a fire glowing in ' +
    'the cab. Its coal car follows behind, heaped high.',
  stages: [frames, cowcatcher, tender, cab, boiler, fittings],
};
