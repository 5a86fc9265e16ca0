import { VIEW_INDEXES, type ViewIndex } from '@/types/geometry';

import { selectMinimum } from '../authoring/selectMinimum';

// Each cost outweighs any total of the next one.
const HIDDEN_PIECE_COST = 1e8;
const TURN_COST = 1e4;
const QUARTER_TURN_FROM_BEST_VIEW_COST = 1;

interface ViewSequence {
  viewIndexes: readonly ViewIndex[];
  lastViewIndex: ViewIndex;
  cost: number;
}

function countQuarterTurns(first: ViewIndex, second: ViewIndex): number {
  const difference = Math.abs(first - second);
  return Math.min(difference, 4 - difference);
}

function getCostInView(sequence: ViewSequence, viewIndex: ViewIndex): number {
  return sequence.cost + (sequence.lastViewIndex === viewIndex ? 0 : TURN_COST);
}

/**
 * The view of each step that hides the fewest pieces with the fewest turns, for a build that
 * starts and ends in `bestViewIndex`. `hiddenCounts` is indexed by step, then by view.
 */
export function selectStepViews(
  hiddenCounts: readonly (readonly number[])[],
  bestViewIndex: ViewIndex,
): readonly ViewIndex[] {
  let sequences: ViewSequence[] = [{ viewIndexes: [], lastViewIndex: bestViewIndex, cost: 0 }];
  for (const hiddenCountsByView of hiddenCounts) {
    const previousSequences = sequences;
    sequences = VIEW_INDEXES.map((viewIndex) => {
      const previous = selectMinimum(previousSequences, (sequence) =>
        getCostInView(sequence, viewIndex),
      );
      const cost =
        getCostInView(previous, viewIndex) +
        hiddenCountsByView[viewIndex] * HIDDEN_PIECE_COST +
        countQuarterTurns(viewIndex, bestViewIndex) * QUARTER_TURN_FROM_BEST_VIEW_COST;
      return { viewIndexes: [...previous.viewIndexes, viewIndex], lastViewIndex: viewIndex, cost };
    });
  }
  return selectMinimum(sequences, (sequence) => getCostInView(sequence, bestViewIndex)).viewIndexes;
}
