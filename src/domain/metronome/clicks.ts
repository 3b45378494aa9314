export interface Click {
  /** In seconds on the audio clock. */
  time: number;
  /** 0 is the accented first beat of the bar. */
  beatIndex: number;
}

interface Meter {
  bpm: number;
  beatsPerBar: number;
}

export function getNextClick({ time, beatIndex }: Click, { bpm, beatsPerBar }: Meter): Click {
  return { time: time + 60 / bpm, beatIndex: beatIndex + 1 < beatsPerBar ? beatIndex + 1 : 0 };
}

/** Returns the clicks from `firstClick` that are due before `horizon`, and the one after them. */
export function takeClicks(
  firstClick: Click,
  meter: Meter,
  horizon: number,
): { dueClicks: Click[]; nextClick: Click } {
  const dueClicks: Click[] = [];
  let nextClick = firstClick;
  for (; nextClick.time < horizon; nextClick = getNextClick(nextClick, meter)) dueClicks.push(nextClick);
  return { dueClicks, nextClick };
}
