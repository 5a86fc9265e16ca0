import type { Stat } from '@/components/shared/StatRow';
import { formatNumber, pluralizeNoun } from '@/utils/format';

export function createCountStat(count: number, noun: string): Stat {
  return { value: formatNumber(count), label: pluralizeNoun(count, noun) };
}
