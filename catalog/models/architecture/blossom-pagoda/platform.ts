import {
  createPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  fillArea,
  fillRing,
  repeatAround,
  repeatGroup,
} from '../../../authoring';

const lawn = fillArea('plate', '24x16', 'green', [-8, 0, -7]);

export const platform = createStage(
  'Platform',
  createStep('Lay out the garden, three plates wide and two deep.', lawn),
  createStep(
    'Outline the stone platform toward the left, across the seams.',
    fillRing('brick', '10x10', 'lightGray', [-5, 1, -5], { on: lawn }),
  ),
  createStep(
    'Cover the platform with four plates, arranged like a pinwheel.',
    repeatAround(createPlate('6x4', 'lightGray', [-5, 4, 1])),
  ),
  createStep(
    'Add a stone step at the front, and a gravel path that leads off to the right.',
    createSlope('2x1', 'lightGray', [-1, 1, 5], 'front'),
    createTile('2x1', 'tan', [-1, 1, 6]),
    repeatGroup(createTile('4x2', 'tan', [-1, 1, 7]), 3, [4, 0, 0]),
  ),
);
