import { useMemo } from 'react';
import { analyzeNotes, type Analysis } from '../domain/music/analyzeNotes';
import { useSetting } from './useStores';

export function useAnalysis(midiNotes: ReadonlySet<number>): Analysis {
  const noteNaming = useSetting('noteNaming');
  const showIntervals = useSetting('showIntervals');
  return useMemo(
    () => analyzeNotes(midiNotes, { noteNaming, showIntervals }),
    [midiNotes, noteNaming, showIntervals],
  );
}
