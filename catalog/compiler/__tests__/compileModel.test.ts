import { createBrick, createStage, createStep, repeatGroup } from '../../authoring';
import { compileCatalog } from '../compileCatalog';
import { compileModel } from '../compileModel';
import { estimateMinutes, getDifficulty } from '../modelMetrics';
import { selectStepViews } from '../selectStepViews';
import { createTestModel } from './createTestModel';

function createTower(stepCount, piecesPerStep = 2) {
  const groups = Array.from({ length: stepCount }, (_, index) =>
    repeatGroup(
      createBrick('2x2', 'red', [0, index * piecesPerStep * 3, 0]),
      piecesPerStep,
      [0, 3, 0],
    ),
  );
  return createTestModel(...groups);
}

function listMessages(model) {
  return compileModel(model).violations.map(({ message }) => message);
}

describe('records', () => {
  it('sums the pieces of a part and color into one row', () => {
    expect(compileModel(createTower(3)).records.parts).toEqual([
      {
        id: 'sample-3003-red',
        blueprintId: 'sample',
        name: 'Brick 2 × 2',
        code: '3003',
        colorHex: '#C91A09',
        quantity: 6,
      },
    ]);
  });

  it('lists the parts of each step', () => {
    expect(compileModel(createTower(2)).records.stepParts).toEqual([
      { stepId: 'sample-step-1', partId: 'sample-3003-red', quantity: 2 },
      { stepId: 'sample-step-2', partId: 'sample-3003-red', quantity: 2 },
    ]);
  });

  it('numbers steps across stages', () => {
    const tower = createTower(3);
    const [first, ...rest] = tower.stages[0].steps;
    const { geometry } = compileModel({
      ...tower,
      stages: [createStage('Base', first), createStage('Top', rest)],
    });
    expect(geometry.stages).toEqual([
      { name: 'Base', firstStepIndex: 1, lastStepIndex: 1 },
      { name: 'Top', firstStepIndex: 2, lastStepIndex: 3 },
    ]);
  });

  it('rejects a title that the app would not load', () => {
    expect(() => compileModel({ ...createTower(1), title: 'x'.repeat(81) })).toThrow('title');
  });

  it.each([
    [60, 'beginner'],
    [61, 'intermediate'],
    [200, 'intermediate'],
    [201, 'advanced'],
    [500, 'advanced'],
    [501, 'expert'],
  ])('rates %i pieces as %s', (pieceCount, expected) => {
    expect(getDifficulty(pieceCount)).toBe(expected);
  });

  it('rounds the estimate up to 5 minutes', () => {
    expect(estimateMinutes(100, 18)).toBe(30);
  });
});

describe('instructions', () => {
  it.each([1, 7])('rejects a median of %i pieces a step', (piecesPerStep) => {
    expect(listMessages(createTower(3, piecesPerStep))).toEqual([
      expect.stringContaining('median'),
    ]);
  });

  it('accepts 20 steps in one stage', () => {
    expect(listMessages(createTower(20))).toEqual([]);
  });

  it('rejects 21 steps in one stage', () => {
    expect(listMessages(createTower(21))).toEqual([expect.stringContaining('one stage')]);
  });

  it('rejects a repeated sentence', () => {
    const tower = createTower(2);
    const steps = tower.stages[0].steps.map(({ pieces }) => createStep('Stack them.', pieces));
    expect(listMessages({ ...tower, stages: [createStage('Tower', steps)] })).toEqual([
      'repeats the text of step 1: "Stack them."',
    ]);
  });

  it('rejects an empty description', () => {
    expect(listMessages({ ...createTower(1), description: ' ' })).toEqual([
      'description is empty.',
    ]);
  });
});

describe('step views', () => {
  const visibleFromAll = [0, 0, 0, 0];

  it('stays in the best view when nothing is hidden', () => {
    expect(selectStepViews([visibleFromAll, visibleFromAll], 3)).toEqual([3, 3]);
  });

  it('turns once to the view that also serves a later step', () => {
    const hiddenCounts = [
      visibleFromAll,
      [1, 0, 0, 1],
      visibleFromAll,
      [1, 1, 0, 0],
      visibleFromAll,
    ];
    expect(selectStepViews(hiddenCounts, 0)).toEqual([0, 2, 2, 2, 0]);
  });
});

describe('catalog', () => {
  function getContentVersion(model) {
    return compileCatalog([compileModel(model)], []).contentVersion;
  }

  it('keeps contentVersion across runs', () => {
    expect(getContentVersion(createTower(2))).toBe(getContentVersion(createTower(2)));
  });

  it('changes contentVersion when a record changes', () => {
    const renamed = { ...createTower(2), title: 'Renamed' };
    expect(getContentVersion(renamed)).not.toBe(getContentVersion(createTower(2)));
  });

  it('rejects a model with a violation', () => {
    expect(() => compileCatalog([compileModel(createTower(1, 11))], [])).toThrow(
      'sample: [step-size] Step 1',
    );
  });

  it('rejects the removal of a shipped model', () => {
    expect(() => compileCatalog([], ['sample'])).toThrow('sample: is in catalog.json');
  });

  it('rejects two models with one id', () => {
    const model = compileModel(createTower(1));
    expect(() => compileCatalog([model, model], [])).toThrow('more than one model');
  });
});
