import { act, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ReducedMotionContext } from '@/hooks/useReducedMotion';
import { buildModelPaths, buildStepPaths } from '@/services/diagram/stepPaths';
import { compilePieces, createPiece } from '@test/diagram/compilePieces';

import { StepDiagram } from '../StepDiagram';

const geometry = compilePieces([0, 3, 6].map((y) => createPiece('3004', [0, y, 0])));
const defaultProps = {
  geometry,
  stepIndex: 2,
  viewIndex: 0,
  viewBox: { x: -50, y: -80, width: 100, height: 100 },
  width: 300,
  height: 300,
  fadesEarlierPieces: true,
  animatesNewPieces: true,
};

function listDrawnProp(name) {
  return screen.UNSAFE_queryAllByType(Path).map(({ props }) => props[name]);
}

function listPathData(paths) {
  return paths.map(({ pathData }) => pathData);
}

function finishAnimation() {
  act(() => jest.advanceTimersByTime(1000));
}

describe('StepDiagram', () => {
  it('draws the whole previous step under the moving pieces', () => {
    render(<StepDiagram {...defaultProps} />);

    const newPaths = buildStepPaths(geometry, 0, 2).filter(({ isNew }) => isNew);
    expect(listDrawnProp('d')).toEqual(
      listPathData([...buildModelPaths(geometry, 0, 1), ...newPaths]),
    );
  });

  it('ends the animation in the exact picture of the step', () => {
    render(<StepDiagram {...defaultProps} />);

    finishAnimation();

    expect(listDrawnProp('d')).toEqual(listPathData(buildStepPaths(geometry, 0, 2)));
  });

  it('does not replay the animation when the view turns', () => {
    render(<StepDiagram {...defaultProps} />);
    finishAnimation();

    screen.rerender(<StepDiagram {...defaultProps} viewIndex={1} />);

    expect(listDrawnProp('d')).toEqual(listPathData(buildStepPaths(geometry, 1, 2)));
  });

  it('ends the animation when the diagram is zoomed', () => {
    render(<StepDiagram {...defaultProps} />);

    screen.rerender(<StepDiagram {...defaultProps} isZoomed />);

    expect(listDrawnProp('d')).toEqual(listPathData(buildStepPaths(geometry, 0, 2)));
  });

  it('animates again in the next step', () => {
    render(<StepDiagram {...defaultProps} />);
    finishAnimation();

    screen.rerender(<StepDiagram {...defaultProps} stepIndex={3} />);

    expect(listDrawnProp('d')).toEqual(
      expect.arrayContaining(listPathData(buildModelPaths(geometry, 0, 2))),
    );
  });

  it('shows the step at once with reduced motion', () => {
    render(
      <ReducedMotionContext value>
        <StepDiagram {...defaultProps} />
      </ReducedMotionContext>,
    );

    expect(listDrawnProp('d')).toEqual(listPathData(buildStepPaths(geometry, 0, 2)));
  });

  it('fills earlier and new pieces alike when fading is off', () => {
    render(<StepDiagram {...defaultProps} animatesNewPieces={false} fadesEarlierPieces={false} />);

    expect(new Set(listDrawnProp('fill')).size).toBe(3);
  });

  it('draws nothing before it has a size', () => {
    render(<StepDiagram {...defaultProps} width={0} height={0} />);

    expect(listDrawnProp('d')).toEqual([]);
  });
});
