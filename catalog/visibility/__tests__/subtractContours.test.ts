import { createSubpath, formatSubpath } from '../../projection/contour';
import { subtractContours } from '../subtractContours';

function createRectangle(left, top, right, bottom) {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
    { x: left, y: top },
  ];
}

function createCircle(radius) {
  const ellipse = { majorRadius: radius, minorRadius: radius, rotationDegrees: 0 };
  const points = Array.from({ length: 24 }, (_, index) => ({
    x: radius * Math.cos((index * Math.PI) / 12),
    y: radius * Math.sin((index * Math.PI) / 12),
    ellipse,
  }));
  return [...points, points[0]];
}

function formatDifference(subject, subtrahend) {
  return subtractContours([subject], [subtrahend]).map(createSubpath).map(formatSubpath);
}

describe('subtractContours', () => {
  const square = createRectangle(0, 0, 10, 10);

  it('keeps what lies outside the subtrahend', () => {
    expect(formatDifference(square, createRectangle(4, 0, 10, 10))).toEqual(['M0 0v10l4 0v-10z']);
  });

  it('drops a sliver', () => {
    expect(formatDifference(square, createRectangle(0.05, 0, 10, 10))).toEqual([]);
  });

  it('keeps an arc as an arc', () => {
    expect(formatDifference(createCircle(10), createRectangle(-20, 0, 20, 20))).toEqual([
      'M-10 0l20 0a10 10 0 0 0-20 0',
    ]);
  });

  it('leaves the closing edge of an open contour unstroked', () => {
    const openSquare = square.slice(0, -1);

    expect(formatDifference(openSquare, createRectangle(4, 0, 10, 10))).toEqual([
      'M0 10l4 0v-10l-4 0',
    ]);
  });
});
