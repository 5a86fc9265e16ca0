import {
  addMirrorX,
  addMirrorZ,
  type Color,
  createBrick,
  createCone,
  createJumper,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createStage,
  createStep,
  type ModelSource,
  type Piece,
  type Position,
  repeatAround,
  repeatGroup,
} from '../../authoring';

const CHOCOLATE_Y = 1;
const STRAWBERRY_Y = 5;
const TOP_TIER_Y = 9;
const CANDLE_Y = 13;

function createCandle(color: Color, [x, y, z]: Position): Piece[] {
  return [
    ...repeatGroup(createRoundBrick('1x1', color, [x, y, z]), 2, [0, 3, 0]),
    createCone('1x1', 'yellow', [x, y + 6, z]),
  ];
}

const bottomTier = createStage(
  'Big cake',
  createStep(
    'Set out the golden cake board, and lay a ring of chocolate cake one stud in from its edges.',
    createPlate('8x8', 'lightOrange', [-4, 0, -4]),
    repeatAround(createBrick('4x1', 'brown', [-2, CHOCOLATE_Y, -3])),
  ),
  createStep(
    'Spread white cream over all of the chocolate.',
    createPlate('6x4', 'white', [-3, CHOCOLATE_Y + 3, -2]),
    addMirrorZ(createPlate('4x1', 'white', [-2, CHOCOLATE_Y + 3, -3])),
  ),
  createStep(
    'Add a ring of strawberry cake around the edge of the cream.',
    repeatAround(createBrick('4x1', 'pink', [-2, STRAWBERRY_Y, -3])),
  ),
  createStep(
    'Cover it with frosting. This time the plates run from back to front.',
    createPlate('4x6', 'white', [-2, STRAWBERRY_Y + 3, -3]),
    addMirrorX(createPlate('1x4', 'white', [-3, STRAWBERRY_Y + 3, -2])),
  ),
  createStep(
    'Drop a pair of cherries at every corner.',
    repeatAround(addMirrorX(createRoundPlate('1x1', 'red', [-2, TOP_TIER_Y, -3]))),
  ),
);

const topTier = createStage(
  'Little cake and candles',
  createStep(
    'Make a smaller strawberry ring in the middle of the frosting.',
    repeatAround(createBrick('2x1', 'pink', [-1, TOP_TIER_Y, -2])),
  ),
  createStep(
    'Frost the little cake too.',
    createPlate('4x2', 'white', [-2, TOP_TIER_Y + 3, -1]),
    addMirrorZ(createPlate('2x1', 'white', [-1, TOP_TIER_Y + 3, -2])),
  ),
  createStep(
    'Put a pink candle holder in the center. To its left, stand the blue candle and light its flame.',
    createJumper('2x2', 'pink', [-1, CANDLE_Y, -1]),
    createCandle('azure', [-2, CANDLE_Y, 0]),
  ),
  createStep(
    'Light the red candle on the holder and the green one on the right. Now make a wish!',
    createCandle('red', [-0.5, CANDLE_Y + 1, -0.5]),
    createCandle('lime', [1, CANDLE_Y, -1]),
  ),
);

export const model: ModelSource = {
  title: 'Cherry Birthday Cake',
  description:
    'Two tiers of chocolate, strawberry and cream, with cherries all around and three candles to blow out.',
  stages: [bottomTier, topTier],
};
