export const STUD_HEIGHT_LDU = 4;
export const STUD_RADIUS_LDU = 6;

/** From a holed brick's top face down to the center of its holes. */
export const HOLE_DEPTH_LDU = 10;

/** From a wheel holder's top face down to the center of its pins. */
export const HOLDER_PIN_DEPTH_LDU = 5;
export const HOLDER_PIN_LENGTH_LDU = 14;

export const BRICK_HEIGHT_PLATES = 3;
