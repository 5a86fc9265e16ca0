import {
  addMirrorX,
  createBrick,
  createPlate,
  createRidge,
  createSlope,
  createStage,
  createStep,
} from '../../../authoring';
import { atticWindow, createHoist, GABLE_Z } from './gableParts';
import { createHouseSteps } from './houseParts';

export const blueHouse = createStage(
  'Blue house',
  createHouseSteps(
    {
      centerX: -8,
      wallColor: 'blue',
      doorColor: 'red',
      roofColor: 'red',
      sideWindowX: -4,
      groundFloorTexts: {
        outline: 'Outline the blue house in the back left corner, with a gap for its door.',
        doorAndWindows:
          'Stack the red door in the gap, and stand a window on the front wall and the back wall.',
        secondCourseBack: 'Start a second layer around the back left corner.',
        secondCourseFront: 'Finish that layer along the right wall and on both sides of the door.',
        thirdCourse: 'Bring the walls level with the top of the door.',
        topCourse: 'Close the ground floor with a full ring of blue.',
      },
      upperFloorTexts: [
        {
          windows:
            'Upstairs is the living room. Give it two windows in front, two in back and one on the left.',
          firstCourse: 'Fill in between the five windows. The right wall stays solid.',
          secondCourse: 'Raise the walls to the tops of the frames.',
          topCourse: 'Lock the windows in with long bricks all the way around.',
        },
        {
          windows: 'The bedroom is next. Stand its five windows right above the ones below.',
          firstCourse: 'Tuck blue bricks between them, with a long one down the right side.',
          secondCourse: 'Put a matching brick on each one you just added.',
          topCourse: 'Top off the blue walls with one more ring.',
        },
      ],
      roofTexts: {
        firstRow:
          'Start the red roof on both sides, and close its back in blue. Keep the front row free.',
        secondRow: 'Step the roof in with a second row.',
        thirdRow: 'Bring the two sides together in the middle.',
        ridge: 'Seal the top with a pointed ridge.',
      },
    },
    [
      createStep(
        'Start the fancy front with an attic window. On each side go a blue brick and a white slope.',
        atticWindow,
        addMirrorX([
          createBrick('1x1', 'blue', [1, 0, GABLE_Z]),
          createSlope('2x1', 'white', [2, 0, GABLE_Z], 'right'),
        ]),
      ),
      createStep(
        'Build up beside the window, add a small white slope on each side, and bridge the top.',
        addMirrorX([
          createBrick('1x1', 'blue', [1, 3, GABLE_Z]),
          createSlope('1x1', 'white', [2, 3, GABLE_Z], 'right'),
        ]),
        createBrick('4x1', 'blue', [-2, 6, GABLE_Z]),
      ),
      createStep(
        'Add a layer with a pin sticking out. Movers hang a rope from it to lift furniture upstairs.',
        createHoist('blue', 9),
        addMirrorX(createBrick('1x1', 'blue', [1, 9, GABLE_Z])),
      ),
      createStep(
        'Crown the front with a little white peak.',
        createPlate('4x1', 'white', [-2, 12, GABLE_Z]),
        addMirrorX(createSlope('1x1', 'white', [1, 13, GABLE_Z], 'right')),
        createPlate('2x1', 'white', [-1, 13, GABLE_Z]),
        createRidge('2x1', 'white', [-1, 14, GABLE_Z], 'z'),
      ),
    ],
  ),
);
