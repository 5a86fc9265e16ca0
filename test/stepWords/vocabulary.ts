export const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

export const SIDES = {
  left: { axis: 'x', sign: -1, vector: [-1, 0] },
  right: { axis: 'x', sign: 1, vector: [1, 0] },
  back: { axis: 'z', sign: -1, vector: [0, -1] },
  front: { axis: 'z', sign: 1, vector: [0, 1] },
  bottom: { axis: 'y', sign: -1 },
  top: { axis: 'y', sign: 1 },
};

export function getEdge(piece, sideName) {
  const { axis, sign } = SIDES[sideName];
  return piece[axis] + (sign > 0 ? piece.size[axis] : 0);
}

/** Calls the handler of the first `[pattern, handler]` that matches all of `text`. */
export function matchGrammar(text, grammar) {
  for (const [pattern, handler] of grammar) {
    const match = new RegExp(`^(?:${pattern.source})$`).exec(text);
    if (match) {
      return handler(...match.slice(1));
    }
  }
  throw new Error(`No pattern matches "${text}".`);
}

export function parseStudCount(text) {
  return matchGrammar(text, [
    [/half a stud/, () => 0.5],
    [/(\d+) and a half studs/, (count) => Number(count) + 0.5],
    [/(\d+) studs?/, Number],
  ]);
}

export function parsePlateCount(text) {
  return matchGrammar(text, [
    [/(.+) and (.+)/, (bricks, plates) => parsePlateCount(bricks) + parsePlateCount(plates)],
    [/(\d+) bricks?/, (count) => count * 3],
    [/(\d+) plates?/, Number],
  ]);
}
