import type { ModelSource } from '../../../authoring';
import { cap } from './cap';
import { field } from './field';
import { sails } from './sails';
import { flourStore, tower } from './tower';

export const model: ModelSource = {
  title: 'Tulip Field Windmill',
  description:
    'A tall red windmill above rows of bright tulips. ' +
    'Its four sails spin on a pin, and an axle carries its yellow tail.',
  stages: [flourStore, tower, cap, sails, field],
};
