import type { ModelSource } from '../../../authoring';
import { courtyard } from './courtyard';
import { leftRampart, rightRampart } from './curtainWalls';
import { drawbridge } from './drawbridge';
import { gatehouse } from './gatehouse';
import { greatHall } from './greatHall';
import { hallRoof } from './hallRoof';
import { highTower } from './highTower';
import { keep } from './keep';
import { moat } from './moat';
import { beaconTower, starTower, watchtower } from './towers';

export const model: ModelSource = {
  title: 'Kingfisher Castle',
  description:
    'A moated castle with a drawbridge, a turreted gatehouse and blue spires flying orange flags. ' +
    'Inside the walls are a towering keep, a great hall set for a feast, and a courtyard with a well, a market stall and trees.',
  stages: [
    moat,
    keep,
    highTower,
    greatHall,
    hallRoof,
    starTower,
    leftRampart,
    watchtower,
    courtyard,
    gatehouse,
    rightRampart,
    beaconTower,
    drawbridge,
  ],
};
