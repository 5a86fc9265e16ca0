import type { ModelSource } from '../../../authoring';
import { foredeck } from './foredeck';
import { funnels } from './funnels';
import { hull } from './hull';
import { mainDeck } from './mainDeck';
import { paddleWheel } from './paddleWheel';
import { pilothouse } from './pilothouse';
import { saloonDeck } from './saloonDeck';
import { railings, topDeck } from './topDeck';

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
