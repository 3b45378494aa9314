import { formatSecondLine, type Analysis } from '../../../domain/music/analyzeNotes';
import { fitText, fitTextWithBreak, LINE_HEIGHT_RATIO } from '../../../theme/textFit';
import { MIN_FONT_SIZE } from '../../../theme/tokens';

/** Three lines at the smallest size. */
const MAX_DETAIL_HEIGHT = 3 * MIN_FONT_SIZE * LINE_HEIGHT_RATIO;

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
  const detail = fitTextWithBreak(
    formatSecondLine(analysis),
    /· /,
    { width, height: detailHeight },
    maxDetailSize,
  );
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
    areMembersOnOwnLine: detail.text.includes('\n'),
    isOverflowing: label.height > labelHeight || detail.height > MAX_DETAIL_HEIGHT,
  };
}

export type AnalysisLayout = ReturnType<typeof layOutAnalysis>;
