/** In knob order. */
export const STOP_IDS = [
  'principal8',
  'stoppedFlute8',
  'flute8',
  'tutti',
  'mixture3',
  'subBass16',
  'trumpet8',
  'trombone16',
  'crumhorn8',
] as const;

export type StopId = (typeof STOP_IDS)[number];
