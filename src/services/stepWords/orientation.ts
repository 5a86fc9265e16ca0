import { pluralizeNoun } from '@/utils/format';

import { AXIS_NAMES, getModelAxis, type Piece, SIDE_NAMES } from './pieces';

const CORNER_SLOPE_CODE = '3045';
const L_SHAPED_CODES: readonly string[] = ['2357', '2420'];
const RIDGE_SLOPE_CODES: readonly string[] = ['3043', '3044'];

// Each is indexed by `quarterTurnCount`.
const FACING_SIDES = ['front', 'right', 'back', 'left'];
const NOTCH_CORNERS = ['back right', 'back left', 'front left', 'front right'];
const STUD_CORNERS = ['back left', 'front left', 'front right', 'back right'];

/** A clause that follows the piece's name, or undefined for a part that is the same in each turn. */
export function describeOrientation(piece: Piece): string | undefined {
  const { part, quarterTurnCount } = piece;
  const facingSide = FACING_SIDES[quarterTurnCount];
  const lengthAxis = getModelAxis(piece, 'x');
  if (part.code === CORNER_SLOPE_CODE) {
    return `with its stud at the ${STUD_CORNERS[quarterTurnCount]}`;
  }
  if (L_SHAPED_CODES.includes(part.code)) {
    return `with its notch at the ${NOTCH_CORNERS[quarterTurnCount]}`;
  }
  if (RIDGE_SLOPE_CODES.includes(part.code)) {
    return `with its ridge running ${AXIS_NAMES[lengthAxis]}`;
  }
  switch (part.kind) {
    case 'slope30':
    case 'slope33':
    case 'slope45':
      return `sloping down toward the ${facingSide}`;
    case 'slope_inverted':
      return `with its overhang toward the ${facingSide}`;
    case 'side_stud_brick':
      return `with its side stud toward the ${facingSide}`;
    case 'wheel_holder':
      return `with its pins at the ${SIDE_NAMES[lengthAxis].min} and ${SIDE_NAMES[lengthAxis].max}`;
    case 'hole_brick': {
      const holes = pluralizeNoun(part.holeOffsetsLdu.length, 'hole');
      return `with its ${holes} running ${AXIS_NAMES[getModelAxis(piece, 'z')]}`;
    }
    default:
      return part.sizeX === part.sizeZ || piece.isSideMounted
        ? undefined
        : `running ${AXIS_NAMES[lengthAxis]}`;
  }
}
