import { ChordType, Chord, Note } from 'tonal';
import { createRange } from '../../math';
import { analyzeNotes, formatSecondLine } from '../analyzeNotes';

const LETTERS = { noteNaming: 'letter', showIntervals: true };
const parseNotes = (names) => names.split(' ').map((name) => Note.midi(name));

describe('analyzeNotes', () => {
  it.each([
    ['E3', 'note', 'E3', 'single note'],
    ['C#4', 'note', 'C#4', 'single note'],
    ['C3 C4', 'note', 'C3', 'an octave'],
    ['C3 C4 C5', 'note', 'C3', '2 octaves'],
    ['A3 C4', 'interval', 'A–C: minor third', ''],
    ['C3 G4', 'interval', 'C–G: perfect fifth', ''],
    ['C3 F#3', 'interval', 'C–F#: tritone', ''],
    ['C3 D#3', 'interval', 'C–D#: minor third', 'D# is also called Eb'],
    ['A#3 D4', 'interval', 'A#–D: major third', 'A# is also called Bb'],
    ['D3 F#3', 'interval', 'D–F#: major third', ''],
    ['C3 E3 G3', 'chord', 'C', 'C major · C E G'],
    ['C3 Eb3 G3', 'chord', 'Cm', 'C minor · C Eb G'],
    ['C3 E3 G3 Bb3', 'chord', 'C7', 'C dominant seventh · C E G Bb'],
    ['E3 G3 C4', 'chord', 'C/E', 'C major, E lowest · C E G'],
    ['Eb3 G3 C4', 'chord', 'Cm/D#', 'C minor, Eb lowest · C Eb G'],
    ['Eb3 G3 Bb3', 'chord', 'Eb', 'Eb major · Eb G Bb'],
    ['C#3 F3 G#3', 'chord', 'C#', 'C# major · C# F G#'],
    ['Ab3 B3 Eb4', 'chord', 'Abm', 'Ab minor · Ab B Eb'],
    ['C3 Eb3 Gb3 A3', 'chord', 'Cdim7', 'C diminished seventh · C Eb Gb A'],
    ['E3 G#3 C4', 'chord', 'Eaug', 'E augmented · E G# C'],
    ['C3 D3 G3', 'chord', 'Csus2', 'C suspended second · C D G'],
    ['G3 C4 D4', 'chord', 'Gsus4', 'G suspended fourth · G C D'],
    ['D3 G3 C4', 'chord', 'Csus2/D', 'C suspended second, D lowest · C D G'],
    ['C3 E3 G3 A3', 'chord', 'Am7/C', 'also called C6'],
    ['C3 Eb3 G3 A3', 'chord', 'Am7b5/C', 'also called Cm6'],
    ['G3 B3 F4', 'cluster', 'cluster G B F', 'G7 without its fifth'],
    ['D3 F3 C4', 'cluster', 'cluster D F C', 'Dm7 without its fifth'],
    ['C3 E3 B3', 'cluster', 'cluster C E B', 'Cmaj7 without its fifth'],
    ['C3 E3 G3 D4', 'cluster', 'cluster C E G D', 'also called Cadd9'],
    ['C3 Eb3 G3 D4', 'cluster', 'cluster C D# G D', 'also called Cm(add9)'],
    ['G3 C4 D4 F4', 'cluster', 'cluster G C D F', 'also called G7sus4'],
    ['C3 C#3 D3', 'cluster', 'cluster C C# D', 'your own mix'],
  ])('names %s as the %s "%s"', (notes, kind, label, secondLine) => {
    const analysis = analyzeNotes(parseNotes(notes), LETTERS);
    expect([analysis.kind, analysis.label, formatSecondLine(analysis)]).toEqual([kind, label, secondLine]);
  });

  it.each([
    ['G4', 'Sol4', 'single note'],
    ['C3 D#3', 'Do–Re#: minor third', 'Re# is also called Mib'],
    ['G3 B3 C#4 E4', 'Do#m7b5/Sol', 'Do# half-diminished, Sol lowest · Do# Mi Sol Si'],
    ['G3 B3 F4', 'cluster Sol Si Fa', 'Sol7 without its fifth'],
  ])('names %s as "%s" in solfege', (notes, label, secondLine) => {
    const analysis = analyzeNotes(parseNotes(notes), { ...LETTERS, noteNaming: 'solfege' });
    expect([analysis.label, formatSecondLine(analysis)]).toEqual([label, secondLine]);
  });

  it('is empty when no note is held', () => {
    expect(analyzeNotes([], LETTERS)).toMatchObject({ kind: 'none', label: '' });
  });

  it('shows two note names alone when the interval line is hidden', () => {
    expect(analyzeNotes([48, 51], { ...LETTERS, showIntervals: false })).toMatchObject({
      label: 'C–D#',
      description: '',
    });
  });
});

describe('every pitch-class set with each member as the bass', () => {
  const SUFFIXES = ['M', 'm', 'dim', 'aug', 'sus2', 'sus4', '7', 'maj7', 'm7', 'm7b5', 'dim7'];
  const templateChromas = SUFFIXES.map((suffix) => ChordType.get(suffix).chroma);
  const cases = createRange(4095).flatMap((index) => {
    const pitchClasses = createRange(12).filter((pitchClass) => (index + 1) & (1 << pitchClass));
    return pitchClasses.map((bass) => ({
      pitchClasses,
      bass,
      analysis: analyzeNotes(
        pitchClasses.map((pitchClass) => pitchClass + (pitchClass === bass ? 36 : 60)),
        LETTERS,
      ),
    }));
  });
  const chordCases = cases.filter(({ analysis }) => analysis.kind === 'chord');

  /** The roots on which tonal's dictionary finds one of the eleven chord types. */
  const findTonalRoots = (pitchClasses) =>
    pitchClasses.filter((root) =>
      templateChromas.includes(
        createRange(12)
          .map((offset) => Number(pitchClasses.includes((root + offset) % 12)))
          .join(''),
      ),
    );

  it('names 360 chords', () => {
    expect(chordCases).toHaveLength(360);
  });

  it('gives each case the kind that its size and tonal imply', () => {
    const getExpectedKind = (pitchClasses) =>
      ['note', 'interval'][pitchClasses.length - 1] ??
      (findTonalRoots(pitchClasses).length > 0 ? 'chord' : 'cluster');
    expect(
      cases.filter(({ pitchClasses, analysis }) => analysis.kind !== getExpectedKind(pitchClasses)),
    ).toEqual([]);
  });

  it('gives each chord a label that tonal reads back as the same notes and bass', () => {
    for (const { pitchClasses, bass, analysis } of chordCases) {
      const [symbol, bassName] = analysis.label.split('/');
      const chord = Chord.get(symbol);
      expect(chord.notes.map(Note.chroma).sort()).toEqual([...pitchClasses].sort());
      expect(Note.chroma(bassName ?? chord.tonic)).toBe(bass);
    }
  });

  it('uses a slash only where the bass cannot be the root', () => {
    for (const { pitchClasses, bass, analysis } of chordCases) {
      expect(analysis.label.includes('/')).toBe(!findTonalRoots(pitchClasses).includes(bass));
    }
  });

  it('spells each chord member as its own pitch class, without E#, B#, Cb, Fb or a double accidental', () => {
    for (const { name, pitchClass } of chordCases.flatMap(({ analysis }) => analysis.members)) {
      expect(Note.chroma(name)).toBe(pitchClass);
      expect(name).toMatch(/^([A-G]|[CDFGA]#|[DEGAB]b)$/);
    }
  });
});
