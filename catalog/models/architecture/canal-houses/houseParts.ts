import {
  addMirrorX,
  addMirrorZ,
  brick,
  type Color,
  fillGableRoof,
  fillRing,
  type Group,
  repeatGroup,
  selectLevels,
  splitSteps,
  step,
  type StepSource,
  translateSteps,
  windowFrame,
} from '../../../authoring';

export interface House {
  /** As step text names it, such as "blue house". */
  name: string;
  centerX: number;
  wallColor: Color;
  doorColor: Color;
  roofColor: Color;
  upperFloorNames: readonly string[];
  /** The x of the exposed side wall, relative to `centerX`. The middle house has none. */
  sideWindowX?: number;
}

export const STREET_Y = 5;
const HOUSE_CENTER_Z = -5;
const GROUND_FLOOR_HEIGHT_PLATES = 12;
const UPPER_FLOOR_HEIGHT_PLATES = 9;

function getFloorY(upperFloorIndex: number): number {
  return GROUND_FLOOR_HEIGHT_PLATES + upperFloorIndex * UPPER_FLOOR_HEIGHT_PLATES;
}

function createUpperWindows({ sideWindowX }: House, y: number): Group {
  return [
    addMirrorZ(addMirrorX(windowFrame('2x1', 'white', [1, y, 2], 'front'))),
    sideWindowX === undefined
      ? []
      : windowFrame('1x2', 'white', [sideWindowX, y, -1], sideWindowX < 0 ? 'left' : 'right'),
  ];
}

function createWallSteps(house: House): StepSource[] {
  const { name, wallColor, doorColor, upperFloorNames } = house;
  const door = repeatGroup(brick('2x1', doorColor, [-3, 0, 2]), 3, [0, 3, 0]);
  const windows = [
    addMirrorZ(windowFrame('2x1', 'white', [1, 3, 2], 'front')),
    upperFloorNames.map((_, index) => createUpperWindows(house, getFloorY(index))),
  ];
  const walls = fillRing('brick', '8x6', wallColor, [-4, 0, -3], {
    courseCount: getFloorY(upperFloorNames.length) / 3,
    around: [door, windows],
  });
  return [
    step(
      `Outline the ${name} along the back of the quay, with a gap for its door.`,
      selectLevels(walls, 0),
    ),
    step(
      `Stack the ${name}’s door in the gap, and stand a window at the front and the back.`,
      door,
      selectLevels(windows, 3),
    ),
    ...splitSteps(
      [
        `Start the ${name}’s second course at the back.`,
        `Bring that course around to the ${name}’s door.`,
      ],
      selectLevels(walls, 3),
    ),
    step(`Bring the walls level with the top of the ${name}’s door.`, selectLevels(walls, 6)),
    step(`Close the ${name}’s ground floor with a full course.`, selectLevels(walls, 9)),
    ...upperFloorNames.flatMap((floorName, index) => {
      const y = getFloorY(index);
      return [
        step(
          `Stand the windows of the ${name}’s ${floorName} on the walls.`,
          selectLevels(windows, y),
        ),
        step(`Fill in between the ${floorName} windows.`, selectLevels(walls, y)),
        step(`Raise the ${floorName} walls to the tops of the frames.`, selectLevels(walls, y + 3)),
        step(`Lock the ${floorName} windows in with a full course.`, selectLevels(walls, y + 6)),
      ];
    }),
  ];
}

/** Relative to the top of the walls. The front row stays free for the gable. */
function createRoofSteps({ name, wallColor, roofColor }: House): StepSource[] {
  const roof = [
    brick('4x1', wallColor, [-2, 0, -3]),
    brick('2x1', wallColor, [-1, 3, -3]),
    fillGableRoof('8x5', roofColor, [-4, 0, -3], { ridgeAxis: 'z' }),
  ];
  return [
    step(
      `Start the ${name}’s roof on both sides and close its back. Keep the front row free.`,
      selectLevels(roof, 0),
    ),
    step(`Step the ${name}’s roof in with a second row.`, selectLevels(roof, 3)),
    step(`Bring the two sides of the ${name}’s roof together.`, selectLevels(roof, 6)),
    step(`Seal the ${name}’s roof with its ridge.`, selectLevels(roof, 9)),
  ];
}

/** `gableSteps` are relative to the center of the top of the walls. */
export function createHouseSteps(house: House, gableSteps: readonly StepSource[]): StepSource[] {
  const roofY = STREET_Y + getFloorY(house.upperFloorNames.length);
  return [
    ...translateSteps(createWallSteps(house), [house.centerX, STREET_Y, HOUSE_CENTER_Z]),
    ...translateSteps(
      [...createRoofSteps(house), ...gableSteps],
      [house.centerX, roofY, HOUSE_CENTER_Z],
    ),
  ];
}
