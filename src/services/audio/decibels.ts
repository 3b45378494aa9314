export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}
