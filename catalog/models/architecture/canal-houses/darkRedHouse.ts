import {
  addMirrorX,
  createBrick,
  createCone,
  createJumper,
  createStage,
  createStep,
  createTile,
  repeatGroup,
} from '../../../authoring';
import { atticWindow, createHoist, GABLE_Z } from './gableParts';
import { createHouseSteps } from './houseParts';

export const darkRedHouse = createStage(
  'Dark red house',
  createHouseSteps(
    {
      centerX: 0,
      wallColor: 'darkRed',
      doorColor: 'green',
      roofColor: 'darkGray',
      groundFloorTexts: {
        outline:
          'Next door, outline the dark red house tight against the blue one. Leave a doorway.',
        doorAndWindows:
          'This house gets a green door, with a window near it and another at the back.',
        secondCourseBack: 'Build up its left wall, and the back as far as the window.',
        secondCourseFront: 'Raise the right wall too, and fill in around the green door.',
        thirdCourse: 'Go around again, up to the tops of the door and windows.',
        topCourse: 'Bridge the door and both windows, and join up the sides.',
      },
      upperFloorTexts: [
        {
          windows:
            'A spice trader lives here. Give the office two windows in front and two in back.',
          firstCourse: 'Lay both side walls, and put a short brick between each pair of windows.',
          secondCourse: 'Repeat that layer, so that the office walls are two bricks high.',
          topCourse: 'Finish the office with a ring of long bricks.',
        },
        {
          windows: 'Stand four more windows for the storeroom above it.',
          firstCourse: "Wall in the storeroom's sides, and plug the gaps between its windows.",
          secondCourse: 'Build up until the bricks are even with the frames.',
          topCourse: 'Cover those windows. The walls are now as tall as the blue ones.',
        },
        {
          windows: 'This house has an extra floor, where the spices dry. Set out its four windows.',
          firstCourse: 'Close the sides and the middle gaps to keep the rain off the spices.',
          secondCourse: 'Add a second layer just like that one.',
          topCourse: 'One last ring finishes the tallest walls on the street.',
        },
      ],
      roofTexts: {
        firstRow:
          'Begin a dark gray roof on the side walls, with a brick across the back. Leave the front row bare.',
        secondRow: 'Climb inward with more gray slopes and a shorter back brick.',
        thirdRow: 'Let the two gray sides meet at the top.',
        ridge: 'Run the gray ridge along the line where they meet.',
      },
    },
    [
      createStep(
        "This house's top looks like a staircase. Start with an attic window, and two steps on each side.",
        atticWindow,
        addMirrorX([
          createBrick('3x1', 'darkRed', [1, 0, GABLE_Z]),
          createBrick('2x1', 'darkRed', [1, 3, GABLE_Z]),
        ]),
      ),
      createStep(
        'Step in twice more, and push a lifting pin into the top brick.',
        createBrick('4x1', 'darkRed', [-2, 6, GABLE_Z]),
        createHoist('darkRed', 9),
      ),
      createStep(
        'Cap every step in white, with a little point on the very top.',
        addMirrorX(repeatGroup(createTile('1x1', 'white', [3, 3, GABLE_Z]), 3, [-1, 3, 0])),
        createJumper('2x1', 'white', [-1, 12, GABLE_Z]),
        createCone('1x1', 'white', [-0.5, 13, GABLE_Z]),
      ),
    ],
  ),
);
