const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** For nouns whose plural adds an "s". */
export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, noun)}`;
}

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatDuration(seconds: number): string {
  return seconds < 60 ? '<1 min' : formatMinutes(Math.round(seconds / 60));
}

export function formatStepPosition(stepIndex: number, stepCount: number): string {
  return `Step ${stepIndex} of ${stepCount}`;
}
