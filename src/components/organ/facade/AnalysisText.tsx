import { StyleSheet, Text, View } from 'react-native';
import type { Analysis } from '../../../domain/music/analyzeNotes';
import { colors, fonts, getNoteColor, MIN_FONT_SIZE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import type { AnalysisLayout } from './analysisLayout';

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  collapsed: { maxHeight: 0 },
  member: { fontFamily: fonts.semibold },
});

interface AnalysisTextProps {
  analysis: Analysis;
  layout: AnalysisLayout;
  /** The test ids are `<prefix>-label` and `<prefix>-detail`. */
  testIDPrefix: string;
}

export function AnalysisText({
  analysis: { description, members },
  layout,
  testIDPrefix,
}: AnalysisTextProps) {
  const { width, height, headline, octave, intervalName, headlineSize } = layout;
  return (
    <View accessible aria-live="polite" style={{ width, height, justifyContent: 'center' }}>
      <View testID={`${testIDPrefix}-label`}>
        <AppText size={headlineSize} weight="bold" style={styles.centered}>
          {intervalName ? `${headline} ` : headline}
          {octave !== '' && (
            <Text style={{ fontSize: Math.max(MIN_FONT_SIZE, headlineSize * 0.58), color: colors.secondary }}>
              {octave}
            </Text>
          )}
        </AppText>
        {intervalName !== '' && (
          <AppText size={layout.intervalSize} color={colors.secondary} style={styles.centered}>
            {intervalName}
          </AppText>
        )}
      </View>
      <AppText
        testID={`${testIDPrefix}-detail`}
        size={layout.detailSize}
        color={colors.secondary}
        style={description ? styles.centered : styles.collapsed}
      >
        {members.length > 0 ? `${description} ·` : description}
        {members.map(({ name, pitchClass }, index) => (
          <Text key={index} style={[styles.member, { color: getNoteColor(pitchClass) }]}>
            {`${index === 0 && layout.areMembersOnOwnLine ? '\n' : ' '}${name}`}
          </Text>
        ))}
      </AppText>
    </View>
  );
}
