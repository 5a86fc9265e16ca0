import type { ModelSource } from '../../../authoring';
import { foredeck } from './foredeck';
import { hull } from './hull';
import { mainDeck } from './mainDeck';
import { paddleWheel } from './paddleWheel';
import { saloonDeck } from './saloonDeck';
import { funnels, pilothouse, railings, topDeck } from './topDeck';

export const model: ModelSource = {
  title: 'Magnolia Paddle Steamer',
  description:
    'A grand riverboat with three decks, arched walkways, four lifeboats and two crowned ' +
    'smokestacks. Lift the ship, and the big red wheel at its stern turns on its axles.',
  stages: [
    hull,
    paddleWheel,
    mainDeck,
    saloonDeck,
    topDeck,
    pilothouse,
    funnels,
    railings,
    foredeck,
  ],
};
