import { formatCount } from '@/utils/format';

const PLATES_PER_BRICK = 3;

export const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

export function formatStuds(studCount: number): string {
  if (studCount === 0.5) {
    return 'half a stud';
  }
  return studCount % 1 === 0.5
    ? `${Math.floor(studCount)} and a half studs`
    : formatCount(studCount, 'stud');
}

/** For a positive `totalPlateCount`: 7 is "2 bricks and 1 plate". */
export function formatHeight(totalPlateCount: number): string {
  const counts = {
    brick: Math.floor(totalPlateCount / PLATES_PER_BRICK),
    plate: totalPlateCount % PLATES_PER_BRICK,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');
}
