import {
  addMirrorX,
  addMirrorZ,
  createCone,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createTallWindowFrame,
  createTile,
  type Piece,
  repeatGroup,
  translateGroup,
} from '../../../authoring';
import { createMechanic } from './groundCrew';
import { PAD_Y } from './levels';

const TOWER_X = 15;
const TOWER_Z = -5;
const STORY_HEIGHT_PLATES = 10;
const PLATFORM_STORY_INDEX = 2;
const PLATFORM_Y = PAD_Y + PLATFORM_STORY_INDEX * STORY_HEIGHT_PLATES;
const DECK_Y = PAD_Y + 5 * STORY_HEIGHT_PLATES;

/** The floor plate of a tower story, and the four frames that stand on it. */
function createStory(storyIndex: number): Piece[] {
  const floor =
    storyIndex === PLATFORM_STORY_INDEX
      ? createPlate('8x6', 'lightGray', [-4, -1, 0])
      : createPlate('4x6', 'lightGray', [0, -1, 0]);
  const story = [
    floor,
    addMirrorZ(createTallWindowFrame('4x1', 'lightGray', [0, 0, 0], 'back'), 3),
    addMirrorX(createTallWindowFrame('1x4', 'lightGray', [0, 0, 1], 'left'), 2),
  ];
  return translateGroup(story, [TOWER_X, PAD_Y + storyIndex * STORY_HEIGHT_PLATES, TOWER_Z]);
}

export const gantry = createStage(
  'Repair tower',
  createStep(
    'Start the repair tower between the walkways, with four gray frames on a floor plate.',
    createStory(0),
  ),
  createStep('Add a second story just like the first.', createStory(1)),
  createStep(
    'The third story has a wider floor, which reaches toward the robot as a work platform.',
    createStory(2),
  ),
  createStep(
    'Put a railing along the front of that platform.',
    repeatGroup(
      createRoundBrick('1x1', 'yellow', [TOWER_X - 4, PLATFORM_Y, TOWER_Z + 5]),
      2,
      [3, 0, 0],
    ),
    createTile('4x1', 'yellow', [TOWER_X - 4, PLATFORM_Y + 3, TOWER_Z + 5]),
  ),
  createStep('The fourth story is level with the hips.', createStory(3)),
  createStep('One more brings the tower up to the chest.', createStory(4)),
  createStep(
    'Lay the top deck, overhanging at the front, and stand three posts along its right edge.',
    createPlate('4x8', 'lightGray', [TOWER_X, DECK_Y - 1, TOWER_Z]),
    [0, 4, 7].map((offset) =>
      createRoundBrick('1x1', 'yellow', [TOWER_X + 3, DECK_Y, TOWER_Z + offset]),
    ),
  ),
  createStep(
    'Run the handrail over the posts, with a warning light at each end.',
    createPlate('1x8', 'yellow', [TOWER_X + 3, DECK_Y + 3, TOWER_Z]),
    repeatGroup(createCone('1x1', 'orange', [TOWER_X + 3, DECK_Y + 4, TOWER_Z]), 2, [0, 0, 7]),
  ),
  createStep(
    'Send a mechanic up to the deck, with a screen to watch.',
    createSlope('2x2', 'transBlue', [TOWER_X, DECK_Y, TOWER_Z], 'front'),
    createMechanic([TOWER_X + 1, DECK_Y, TOWER_Z + 6]),
  ),
);
