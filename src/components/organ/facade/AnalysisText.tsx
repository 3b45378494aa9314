import { Text, View } from 'react-native';
import { formatSecondLine, type Analysis } from '../../../domain/music/analyzeNotes';
import { fitText, LINE_HEIGHT_RATIO } from '../../../theme/textFit';
import { colors, fonts, getNoteColor, MIN_FONT_SIZE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';

interface AnalysisTextProps {
  analysis: Analysis;
  width: number;
  height: number;
  /** The test ids are `<prefix>-label` and `<prefix>-detail`. */
  testIDPrefix: string;
}

/** Splits the label into its large part and the smaller one: a note's octave digit or an interval's name. */
function splitLabel({ kind, label }: Analysis) {
  if (kind === 'note') return { headline: label.slice(0, -1), octave: label.slice(-1), intervalName: '' };
  const [noteNames = '', intervalName = ''] = label.split(': ');
  return { headline: intervalName ? `${noteNames}:` : noteNames, octave: '', intervalName };
}

/** The label and its second line, sized to fit a fixed box so that the layout never moves. */
export function AnalysisText({ analysis, width, height, testIDPrefix }: AnalysisTextProps) {
  const { headline, octave, intervalName } = splitLabel(analysis);
  const maxDetailSize = Math.min(17, height / 5.6, width / 10.5);
  const interval = fitText(
    intervalName,
    { width, height: maxDetailSize * LINE_HEIGHT_RATIO + 1 },
    maxDetailSize,
  );
  const detailHeight = height * (analysis.kind === 'chord' ? 0.45 : 0.26);
  const detail = fitText(formatSecondLine(analysis), { width, height: detailHeight }, maxDetailSize);
  const labelBox = { width, height: height - interval.height - detail.height };
  const { fontSize } = fitText(headline + octave, labelBox, Math.min(48, height * 0.48));

  return (
    <View accessible aria-live="polite" style={{ width, height, justifyContent: 'center' }}>
      <View testID={`${testIDPrefix}-label`}>
        <AppText size={fontSize} weight="bold" style={{ textAlign: 'center' }}>
          {headline}
          {octave !== '' && (
            <Text style={{ fontSize: Math.max(MIN_FONT_SIZE, fontSize * 0.58), color: colors.secondary }}>
              {octave}
            </Text>
          )}
          {intervalName !== '' && ' '}
        </AppText>
        {intervalName !== '' && (
          <AppText size={interval.fontSize} color={colors.secondary} style={{ textAlign: 'center' }}>
            {intervalName}
          </AppText>
        )}
      </View>
      <AppText
        testID={`${testIDPrefix}-detail`}
        size={detail.fontSize}
        color={colors.secondary}
        style={{ textAlign: 'center', maxHeight: analysis.description ? undefined : 0 }}
      >
        {analysis.description}
        {analysis.members.length > 0 && ' ·'}
        {analysis.members.map(({ name, pitchClass }, index) => (
          <Text key={index} style={{ color: getNoteColor(pitchClass), fontFamily: fonts.semibold }}>
            {` ${name}`}
          </Text>
        ))}
      </AppText>
    </View>
  );
}
