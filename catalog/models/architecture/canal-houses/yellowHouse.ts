import {
  addMirrorX,
  createBrick,
  createPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
} from '../../../authoring';
import { atticWindow, createHoist, GABLE_Z } from './gableParts';
import { createHouseSteps } from './houseParts';

export const yellowHouse = createStage(
  'Yellow house',
  createHouseSteps(
    {
      centerX: 8,
      wallColor: 'yellow',
      doorColor: 'darkBlue',
      roofColor: 'red',
      sideWindowX: 3,
      groundFloorTexts: {
        outline:
          'The yellow house fills the space on the right. Lay its outline, with a gap for the door.',
        doorAndWindows: 'Give it a dark blue door, one front window and one back window.',
        secondCourseBack: "Add a layer of yellow beside the neighbor's wall and along the back.",
        secondCourseFront: 'Carry it down the right side and up to both edges of the door.',
        thirdCourse: 'Make the yellow walls as tall as the door.',
        topCourse: 'Tie the ground floor together with four long bricks.',
      },
      upperFloorTexts: [
        {
          windows: 'The kitchen has five windows: two in front, two in back and one on the right.',
          firstCourse: 'Fill the spaces between them with yellow, and make the left wall solid.',
          secondCourse: 'Double up those bricks to reach the tops of the kitchen windows.',
          topCourse: 'Run a ring of bricks over all five.',
        },
        {
          windows: 'A painter works on the top floor. Let the light in with five more windows.',
          firstCourse: "Start the painter's walls in the gaps between the frames.",
          secondCourse: 'Take them up one more brick.',
          topCourse: "Close the ring above the windows. That's the last floor of the last house!",
        },
      ],
      roofTexts: {
        firstRow:
          'Slope a red roof up from both sides, with yellow across the back. Save the front row for later.',
        secondRow: 'Set the next red row one stud farther in, and fill the back again.',
        thirdRow: 'Close the gap with a third row of slopes.',
        ridge: 'Add the ridge, and all three houses have a roof.',
      },
    },
    [
      createStep(
        "This house's top is shaped like a bell. Start with an attic window and a slope out to each corner.",
        atticWindow,
        addMirrorX(createSlope('3x1', 'yellow', [1, 0, GABLE_Z], 'right')),
      ),
      createStep(
        'Raise the sides of the bell, and lay a white band above the window.',
        addMirrorX(createBrick('1x1', 'yellow', [1, 3, GABLE_Z])),
        createPlate('4x1', 'white', [-2, 6, GABLE_Z]),
      ),
      createStep(
        'Give this house its lifting pin too, in the middle of the next layer.',
        createHoist('yellow', 7),
        addMirrorX(createBrick('1x1', 'yellow', [1, 7, GABLE_Z])),
      ),
      createStep(
        "Round the bell's shoulders, and cap it in white.",
        addMirrorX(createSlope('2x1', 'yellow', [0, 10, GABLE_Z], 'right')),
        createTile('2x1', 'white', [-1, 13, GABLE_Z]),
      ),
    ],
  ),
);
