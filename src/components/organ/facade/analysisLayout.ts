import { formatSecondLine, type Analysis } from '../../../domain/music/analyzeNotes';
import { fitText, LINE_HEIGHT_RATIO } from '../../../theme/textFit';

/** Splits the label into its large part and the smaller one: a note's octave digit or an interval's name. */
function splitLabel({ kind, label }: Analysis) {
  if (kind === 'note') return { headline: label.slice(0, -1), octave: label.slice(-1), intervalName: '' };
  const [noteNames = '', intervalName = ''] = label.split(': ');
  return { headline: intervalName ? `${noteNames}:` : noteNames, octave: '', intervalName };
}

/** Chooses the font sizes at which the label and its second line fit a fixed box, so the layout never moves. */
export function layOutAnalysis(analysis: Analysis, width: number, height: number) {
  const { headline, octave, intervalName } = splitLabel(analysis);
  const maxDetailSize = Math.min(17, height / 5.6, width / 9.5);
  const interval = fitText(
    intervalName,
    { width, height: maxDetailSize * LINE_HEIGHT_RATIO + 1 },
    maxDetailSize,
  );
  const detailHeight = height * (analysis.kind === 'chord' ? 0.45 : 0.26);
  const detail = fitText(formatSecondLine(analysis), { width, height: detailHeight }, maxDetailSize);
  const labelHeight = height - interval.height - detail.height;
  const label = fitText(headline + octave, { width, height: labelHeight }, Math.min(48, height * 0.48));
  return {
    width,
    height,
    headline,
    octave,
    intervalName,
    headlineSize: label.fontSize,
    intervalSize: interval.fontSize,
    detailSize: detail.fontSize,
    isOverflowing: label.height > labelHeight,
  };
}

export type AnalysisLayout = ReturnType<typeof layOutAnalysis>;
