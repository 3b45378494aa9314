import { CHORD_TEMPLATES, CLUSTER_SHAPES, findChordMatch, type ChordTemplate } from './chordTemplates';
import {
  DEGREE_COUNT,
  formatSpelling,
  getNoteName,
  getNoteNameWithOctave,
  isNatural,
  spellChordRoot,
  spellOnDegree,
  spellPitch,
  type NoteNaming,
} from './noteNames';
import { getPitchClass, SEMITONES_PER_OCTAVE } from './pitch';

export interface Analysis {
  kind: 'none' | 'note' | 'interval' | 'chord' | 'cluster';
  label: string;
  /** The second line, without the chord members. */
  description: string;
  /** The chord members that end the second line, from the root up. */
  members: readonly { name: string; pitchClass: number }[];
}

interface AnalysisOptions {
  noteNaming: NoteNaming;
  showIntervals: boolean;
}

/** `degrees` is the interval's span on the staff; the tritone has two spellings and so no span. */
const INTERVALS_BY_SEMITONES: Record<number, { name: string; degrees?: number }> = {
  1: { name: 'minor second', degrees: 1 },
  2: { name: 'major second', degrees: 1 },
  3: { name: 'minor third', degrees: 2 },
  4: { name: 'major third', degrees: 2 },
  5: { name: 'perfect fourth', degrees: 3 },
  6: { name: 'tritone' },
  7: { name: 'perfect fifth', degrees: 4 },
  8: { name: 'minor sixth', degrees: 5 },
  9: { name: 'major sixth', degrees: 5 },
  10: { name: 'minor seventh', degrees: 6 },
  11: { name: 'major seventh', degrees: 6 },
};

export function analyzeNotes(midiNotes: Iterable<number>, options: AnalysisOptions): Analysis {
  const sortedNotes = [...midiNotes].sort((left, right) => left - right);
  const pitchClasses = [...new Set(sortedNotes.map(getPitchClass))];
  const [bass, upper] = pitchClasses;
  if (bass === undefined) return { kind: 'none', label: '', description: '', members: [] };
  if (upper === undefined) return analyzeSinglePitchClass(sortedNotes, options.noteNaming);
  if (pitchClasses.length === 2) return analyzeInterval(bass, upper, options);
  const match = findChordMatch(pitchClasses, CHORD_TEMPLATES);
  return match
    ? analyzeChord(match.root, match.shape, bass, options.noteNaming)
    : analyzeCluster(pitchClasses, options.noteNaming);
}

function analyzeSinglePitchClass(notes: readonly number[], naming: NoteNaming): Analysis {
  const lowestNote = Math.min(...notes);
  const octaveSpan = (Math.max(...notes) - lowestNote) / SEMITONES_PER_OCTAVE;
  return {
    kind: 'note',
    label: getNoteNameWithOctave(lowestNote, naming),
    description: ['single note', 'an octave'][octaveSpan] ?? `${octaveSpan} octaves`,
    members: [],
  };
}

function analyzeInterval(
  bass: number,
  upper: number,
  { noteNaming, showIntervals }: AnalysisOptions,
): Analysis {
  const noteNames = `${getNoteName(bass, noteNaming)}–${getNoteName(upper, noteNaming)}`;
  const interval = INTERVALS_BY_SEMITONES[getPitchClass(upper - bass)];
  if (!showIntervals || !interval)
    return { kind: 'interval', label: noteNames, description: '', members: [] };

  const spelledDegrees = (spellPitch(upper).degree - spellPitch(bass).degree + DEGREE_COUNT) % DEGREE_COUNT;
  const needsFlatName = interval.degrees !== undefined && interval.degrees !== spelledDegrees;
  const blackKey = isNatural(upper) ? bass : upper;
  const flatName = formatSpelling(spellPitch(blackKey, -1), noteNaming);
  return {
    kind: 'interval',
    label: `${noteNames}: ${interval.name}`,
    description: needsFlatName ? `${getNoteName(blackKey, noteNaming)} is also called ${flatName}` : '',
    members: [],
  };
}

function analyzeChord(root: number, template: ChordTemplate, bass: number, naming: NoteNaming): Analysis {
  const rootSpelling = spellChordRoot(root);
  const rootName = formatSpelling(rootSpelling, naming);
  const members = template.semitones.map((offset, index) => {
    const pitchClass = getPitchClass(root + offset);
    const degree = rootSpelling.degree + (template.degrees[index] ?? 0);
    return { pitchClass, name: formatSpelling(spellOnDegree(pitchClass, degree), naming) };
  });
  const symbol = `${rootName}${template.suffix}`;
  const fullName = `${rootName} ${template.description}`;
  if (bass === root) return { kind: 'chord', label: symbol, description: fullName, members };

  const label = `${symbol}/${getNoteName(bass, naming)}`;
  const bassIndex = members.findIndex(({ pitchClass }) => pitchClass === bass);
  if (bassIndex === 1 && template.firstInversionSuffix) {
    const otherSymbol = `${formatSpelling(spellChordRoot(bass), naming)}${template.firstInversionSuffix}`;
    return { kind: 'chord', label, description: `also called ${otherSymbol}`, members: [] };
  }
  return { kind: 'chord', label, description: `${fullName}, ${members[bassIndex]?.name} lowest`, members };
}

function analyzeCluster(pitchClasses: readonly number[], naming: NoteNaming): Analysis {
  const label = `cluster ${pitchClasses.map((pitchClass) => getNoteName(pitchClass, naming)).join(' ')}`;
  const match = findChordMatch(pitchClasses, CLUSTER_SHAPES);
  if (!match) return { kind: 'cluster', label, description: 'your own mix', members: [] };

  const symbol = `${formatSpelling(spellChordRoot(match.root), naming)}${match.shape.suffix}`;
  const description = match.shape.omitsFifth ? `${symbol} without its fifth` : `also called ${symbol}`;
  return { kind: 'cluster', label, description, members: [] };
}

export function formatSecondLine({ description, members }: Analysis): string {
  return members.length > 0 ? `${description} · ${members.map(({ name }) => name).join(' ')}` : description;
}
