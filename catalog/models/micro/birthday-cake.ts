import {
  addMirrorX,
  addMirrorZ,
  brick,
  type Color,
  cone,
  jumper,
  type ModelSource,
  type Piece,
  plate,
  type Position,
  repeatAround,
  repeatGroup,
  roundBrick,
  roundPlate,
  stage,
  step,
} from '../../authoring';

const CHOCOLATE_Y = 1;
const STRAWBERRY_Y = 5;
const TOP_TIER_Y = 9;
const CANDLE_Y = 13;

function createCandle(color: Color, [x, y, z]: Position): Piece[] {
  return [
    ...repeatGroup(roundBrick('1x1', color, [x, y, z]), 2, [0, 3, 0]),
    cone('1x1', 'yellow', [x, y + 6, z]),
  ];
}

const bottomTier = stage(
  'Big cake',
  step(
    'Set out the golden cake board, and lay a ring of chocolate cake one stud in from its edges.',
    plate('8x8', 'lightOrange', [-4, 0, -4]),
    repeatAround(brick('4x1', 'brown', [-2, CHOCOLATE_Y, -3])),
  ),
  step(
    'Spread white cream over all of the chocolate.',
    plate('6x4', 'white', [-3, CHOCOLATE_Y + 3, -2]),
    addMirrorZ(plate('4x1', 'white', [-2, CHOCOLATE_Y + 3, -3])),
  ),
  step(
    'Add a ring of strawberry cake around the edge of the cream.',
    repeatAround(brick('4x1', 'pink', [-2, STRAWBERRY_Y, -3])),
  ),
  step(
    'Cover it with frosting. This time the plates run from back to front.',
    plate('4x6', 'white', [-2, STRAWBERRY_Y + 3, -3]),
    addMirrorX(plate('1x4', 'white', [-3, STRAWBERRY_Y + 3, -2])),
  ),
  step(
    'Drop a pair of cherries at every corner.',
    repeatAround(addMirrorX(roundPlate('1x1', 'red', [-2, TOP_TIER_Y, -3]))),
  ),
);

const topTier = stage(
  'Little cake and candles',
  step(
    'Make a smaller strawberry ring in the middle of the frosting.',
    repeatAround(brick('2x1', 'pink', [-1, TOP_TIER_Y, -2])),
  ),
  step(
    'Frost the little cake too.',
    plate('4x2', 'white', [-2, TOP_TIER_Y + 3, -1]),
    addMirrorZ(plate('2x1', 'white', [-1, TOP_TIER_Y + 3, -2])),
  ),
  step(
    'Put a pink candle holder in the center. To its left, stand the blue candle and light its flame.',
    jumper('2x2', 'pink', [-1, CANDLE_Y, -1]),
    createCandle('azure', [-2, CANDLE_Y, 0]),
  ),
  step(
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
