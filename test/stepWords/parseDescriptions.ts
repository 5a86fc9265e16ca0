import { LIBRARY_COLORS, LIBRARY_PARTS } from '@/services/partLibrary';

import { matchesOrientation } from './parseOrientation';
import { parseReference } from './parseReference';
import { createAssembly, QUARTER_TURN_COUNTS, turnPart } from './shapes';
import { getEdge, matchGrammar, ORDINALS, parseStudCount, SIDES } from './vocabulary';

// Dimensions of the real parts, which fix how a wheel, pin or axle seats.
const HOLDER_PIN_DEPTH_PLATES = 5 / 8;
const HOLE_DEPTH_PLATES = 10 / 8;
const WHEEL_GAP_STUDS = 0.1;
const STUD_PITCH_LDU = 20;

const APPEARANCES_BY_NAME = new Map(
  LIBRARY_COLORS.flatMap((color) =>
    LIBRARY_PARTS.map((part) => [`${color.name} ${part.name}`, { part, colorHex: color.hex }]),
  ),
);

function orientPiece(piece, matchesShape) {
  piece.quarterTurnCount = QUARTER_TURN_COUNTS.find((count) =>
    matchesShape(turnPart(piece.part, count)),
  );
  piece.shape = turnPart(piece.part, piece.quarterTurnCount);
  piece.size = { x: piece.shape.sizeX, y: piece.shape.heightPlates, z: piece.shape.sizeZ };
}

/** Puts the piece's `sideName` edge at `distance` beyond the same edge of its anchor. */
function alignEdge(piece, sideName, distance) {
  const { axis, sign } = SIDES[sideName];
  piece[axis] =
    getEdge(piece.anchor, sideName) + sign * distance - (sign > 0 ? piece.size[axis] : 0);
}

function alignBeside(piece, sideName, gap) {
  alignEdge(piece, sideName, gap + piece.size[SIDES[sideName].axis]);
}

function alignCenter(piece, sideName, inset) {
  alignEdge(piece, sideName, piece.size[SIDES[sideName].axis] / 2 - inset);
}

function centerOnAnchor(piece) {
  alignCenter(piece, 'left', piece.anchor.size.x / 2);
  alignCenter(piece, 'back', piece.anchor.size.z / 2);
}

/** A wheel's axis is at right angles to its holder's front, and a pin's to its own. */
function orientAcrossAnchor(piece) {
  orientPiece(
    piece,
    ({ forward }) => Math.abs(forward[0]) !== Math.abs(piece.anchor.shape.forward[0]),
  );
}

function mountOnHolder(piece, sideName) {
  orientAcrossAnchor(piece);
  centerOnAnchor(piece);
  alignBeside(piece, sideName, WHEEL_GAP_STUDS);
  alignCenter(piece, 'top', HOLDER_PIN_DEPTH_PLATES);
}

function mountOnWheel(piece) {
  orientPiece(piece, ({ forward }) => String(forward) === String(piece.anchor.shape.forward));
  centerOnAnchor(piece);
  alignCenter(piece, 'top', piece.anchor.size.y / 2);
}

function mountInHole(piece, ordinal, sideName) {
  const { part, shape } = piece.anchor;
  if (!ordinal && part.holeOffsetsLdu.length > 1) {
    throw new Error(`"the hole" is ambiguous for ${part.name}.`);
  }
  const offsetLdu = part.holeOffsetsLdu[ORDINALS.indexOf(ordinal ?? 'first')];
  orientAcrossAnchor(piece);
  alignCenter(
    piece,
    sideName ?? (shape.forward[0] === 0 ? 'left' : 'back'),
    offsetLdu / STUD_PITCH_LDU,
  );
  alignCenter(piece, 'top', HOLE_DEPTH_PLATES);
}

function applyAttachment(piece, sentence, builtPieces) {
  const anchorTo = (reference) =>
    Object.assign(piece, { anchor: parseReference(reference, builtPieces, piece.stepIndex) });
  const tableY = Math.min(...builtPieces.map(({ y }) => y));
  matchGrammar(sentence, [
    [/Press it on top of the (.+)/, (reference) => alignBeside(anchorTo(reference), 'top', 0)],
    [
      /Press it onto the underside of the (.+)/,
      (reference) => alignBeside(anchorTo(reference), 'bottom', 0),
    ],
    [
      /(?:Press it down so that its bottom is level with the bottom of|Slide it, studs up, onto the \w+ in) the (.+)/,
      (reference) => alignEdge(anchorTo(reference), 'bottom', 0),
    ],
    [
      /Set it on the table near the (.+)/,
      (reference) => Object.assign(anchorTo(reference), { y: tableY }),
    ],
    [
      /(?:Click it onto|Fit it around the wheel on) the (\w+) pin of the (.+)/,
      (sideName, reference) => mountOnHolder(anchorTo(reference), sideName),
    ],
    [/Fit it around the (.+)/, (reference) => mountOnWheel(anchorTo(reference))],
    [
      /Push it into the (?:hole|(\w+) hole from the (\w+)) in the (.+)/,
      (ordinal, sideName, reference) => mountInHole(anchorTo(reference), ordinal, sideName),
    ],
  ]);
}

function applyOffset(piece, sentence) {
  const alignEdges = (...sideNames) =>
    sideNames.forEach((sideName) => alignEdge(piece, sideName, 0));
  matchGrammar(sentence, [
    [/Center it on that piece/, () => centerOnAnchor(piece)],
    [/Line up all their edges/, () => alignEdges('back', 'left')],
    [/Line up their (\w+) and (\w+) edges/, alignEdges],
    [/Line up their (\w+) edges/, alignEdges],
    [
      /Let it stick out (.+) past that piece's (\w+) edge/,
      (studs, sideName) => alignEdge(piece, sideName, parseStudCount(studs)),
    ],
    [
      /Leave (.+) between it and that piece's (\w+) edge/,
      (studs, sideName) => alignEdge(piece, sideName, -parseStudCount(studs)),
    ],
    [/Start it just past that piece's (\w+) edge/, (sideName) => alignBeside(piece, sideName, 0)],
    [
      /Leave a gap of (.+) past that piece's (\w+) edge/,
      (studs, sideName) => alignBeside(piece, sideName, parseStudCount(studs)),
    ],
  ]);
}

function parsePiece(description, builtPieces, stepIndex) {
  const [subject, attachment, ...offsets] = description.slice(0, -1).split('. ');
  const [name, clause] = subject.split(', ');
  const piece = { stepIndex, ...APPEARANCES_BY_NAME.get(name) };
  orientPiece(piece, (shape) => clause === undefined || matchesOrientation(shape, clause));
  if (builtPieces.length === 0) {
    return { ...piece, x: 0, y: 0, z: 0 };
  }
  applyAttachment(piece, attachment, builtPieces);
  offsets.forEach((sentence) => applyOffset(piece, sentence));
  return piece;
}

/**
 * Rebuilds an assembly from the descriptions of each step. Like a builder, it knows only the text
 * and the real parts: it shares no code with the module that writes the text.
 */
export function parseDescriptions(descriptionsByStep) {
  const pieces = [];
  descriptionsByStep.forEach((descriptions, index) => {
    descriptions.forEach((description) => pieces.push(parsePiece(description, pieces, index + 1)));
  });
  return createAssembly(
    pieces.map(({ part, colorHex, stepIndex, x, y, z, quarterTurnCount }) => ({
      code: part.code,
      colorHex,
      stepIndex,
      x,
      y,
      z,
      quarterTurnCount,
    })),
  );
}
