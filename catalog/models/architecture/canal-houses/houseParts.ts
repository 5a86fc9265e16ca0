import {
  addMirrorX,
  addMirrorZ,
  BRICK_HEIGHT_PLATES,
  type Color,
  createBrick,
  createStep,
  createWindowFrame,
  fillGableRoof,
  fillRing,
  type Group,
  repeatGroup,
  selectLevels,
  splitSteps,
  type StepSource,
  translateSteps,
} from '../../../authoring';

type GroundFloorTexts = Record<
  | 'outline'
  | 'doorAndWindows'
  | 'secondCourseBack'
  | 'secondCourseFront'
  | 'thirdCourse'
  | 'topCourse',
  string
>;
type UpperFloorTexts = Record<'windows' | 'firstCourse' | 'secondCourse' | 'topCourse', string>;
type RoofTexts = Record<'firstRow' | 'secondRow' | 'thirdRow' | 'ridge', string>;

interface House {
  centerX: number;
  wallColor: Color;
  doorColor: Color;
  roofColor: Color;
  /** The x of the exposed side wall, relative to `centerX`. The middle house has none. */
  sideWindowX?: number;
  groundFloorTexts: GroundFloorTexts;
  /** One entry for each upper floor, from the bottom up. */
  upperFloorTexts: readonly UpperFloorTexts[];
  roofTexts: RoofTexts;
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
    addMirrorZ(addMirrorX(createWindowFrame('2x1', 'white', [1, y, 2], 'front'))),
    sideWindowX === undefined
      ? []
      : createWindowFrame('1x2', 'white', [sideWindowX, y, -1], sideWindowX < 0 ? 'left' : 'right'),
  ];
}

function createWallSteps(house: House): StepSource[] {
  const { wallColor, doorColor, groundFloorTexts, upperFloorTexts } = house;
  const door = repeatGroup(createBrick('2x1', doorColor, [-3, 0, 2]), 3, [0, 3, 0]);
  const windows = [
    addMirrorZ(createWindowFrame('2x1', 'white', [1, 3, 2], 'front')),
    upperFloorTexts.map((_, index) => createUpperWindows(house, getFloorY(index))),
  ];
  const walls = fillRing('brick', '8x6', wallColor, [-4, 0, -3], {
    courseCount: getFloorY(upperFloorTexts.length) / BRICK_HEIGHT_PLATES,
    around: [door, windows],
  });
  return [
    createStep(groundFloorTexts.outline, selectLevels(walls, 0)),
    createStep(groundFloorTexts.doorAndWindows, door, selectLevels(windows, 3)),
    ...splitSteps(
      [groundFloorTexts.secondCourseBack, groundFloorTexts.secondCourseFront],
      selectLevels(walls, 3),
    ),
    createStep(groundFloorTexts.thirdCourse, selectLevels(walls, 6)),
    createStep(groundFloorTexts.topCourse, selectLevels(walls, 9)),
    ...upperFloorTexts.flatMap((texts, index) => {
      const y = getFloorY(index);
      return [
        createStep(texts.windows, selectLevels(windows, y)),
        createStep(texts.firstCourse, selectLevels(walls, y)),
        createStep(texts.secondCourse, selectLevels(walls, y + 3)),
        createStep(texts.topCourse, selectLevels(walls, y + 6)),
      ];
    }),
  ];
}

/** Relative to the top of the walls. The front row stays free for the gable. */
function createRoofSteps({ wallColor, roofColor, roofTexts }: House): StepSource[] {
  const roof = [
    createBrick('4x1', wallColor, [-2, 0, -3]),
    createBrick('2x1', wallColor, [-1, 3, -3]),
    fillGableRoof('8x5', roofColor, [-4, 0, -3], { ridgeAxis: 'z' }),
  ];
  return [
    createStep(roofTexts.firstRow, selectLevels(roof, 0)),
    createStep(roofTexts.secondRow, selectLevels(roof, 3)),
    createStep(roofTexts.thirdRow, selectLevels(roof, 6)),
    createStep(roofTexts.ridge, selectLevels(roof, 9)),
  ];
}

/** `gableSteps` are relative to the center of the top of the walls. */
export function createHouseSteps(house: House, gableSteps: readonly StepSource[]): StepSource[] {
  const roofY = STREET_Y + getFloorY(house.upperFloorTexts.length);
  return [
    ...translateSteps(createWallSteps(house), [house.centerX, STREET_Y, HOUSE_CENTER_Z]),
    ...translateSteps(
      [...createRoofSteps(house), ...gableSteps],
      [house.centerX, roofY, HOUSE_CENTER_Z],
    ),
  ];
}
