import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect } from 'react-native-svg';
import { useLayout } from '../../hooks/useLayout';
import { useSvgId } from '../../hooks/useSvgId';
import { colors } from '../../theme/tokens';
import { AppText, Caption } from './AppText';
import { renderGradientStops } from './GradientFill';
import { PillButton } from './PillButton';

const MAX_COLUMN_WIDTH = 760;

/** The dark page with the nave's glow at its top, holding a centred column inside the safe area. */
export function PageBackground({ children }: { children: ReactNode }) {
  const { width, height, insets } = useLayout();
  const [gradientId, gradientFill] = useSvgId();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) + 14 }}
    >
      <Svg width={width} height={height * 0.6} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="0%" fx="50%" fy="0%" r="75%">
            {renderGradientStops([
              [0, colors.naveLight, 0.8],
              [1, colors.naveLight, 0],
            ])}
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={gradientFill} />
      </Svg>
      <View className="w-full flex-1" style={{ maxWidth: MAX_COLUMN_WIDTH }}>
        {children}
      </View>
    </View>
  );
}

interface PageLayoutProps {
  eyebrow: string;
  title: string;
  onBack(): void;
  action?: ReactNode;
  children: ReactNode;
}

export function PageLayout({ eyebrow, title, onBack, action, children }: PageLayoutProps) {
  const { isShort, isNarrow, facade } = useLayout();
  const isLarge = !isShort && !isNarrow;
  return (
    <PageBackground>
      <View
        className={`flex-row items-center gap-4 border-b border-cardBorder ${isLarge ? 'pb-6 pt-10' : 'py-2.5'}`}
      >
        <PillButton
          testID="back-button"
          label="Back"
          icon="arrow-left"
          isIconOnly
          size={facade.buttonSize}
          onPress={onBack}
        />
        <View className={isShort ? 'flex-1 flex-row-reverse items-center justify-end gap-3' : 'flex-1'}>
          <Caption color={colors.accent} numberOfLines={1}>
            {eyebrow}
          </Caption>
          <AppText role="heading" size={isLarge ? 30 : 22} weight="bold" numberOfLines={1}>
            {title}
          </AppText>
        </View>
        {action}
      </View>
      {children}
    </PageBackground>
  );
}
