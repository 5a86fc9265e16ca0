import type { ModelSource } from '../../../authoring';
import { body, tail } from './body';
import { jaws, skull } from './head';
import { legs } from './legs';

export const model: ModelSource = {
  title: 'Roaring Robot Tyrannosaur',
  description:
    'A steel dinosaur in lime armor, with metal ribs, tiny clawed arms and jaws full of teeth. ' +
    'Its long finned tail balances the roar.',
  stages: [legs, body, tail, jaws, skull],
};
