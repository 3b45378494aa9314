import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import type { MousePose } from './MouseArtwork';
import { MouseCharacter } from './MouseCharacter';
import { SpeechBubble } from './SpeechBubble';

interface MouseMessageProps {
  pose: MousePose;
  title: string;
  message: string;
  /** The button that leads on. */
  children: ReactNode;
}

/** Fills a page that has nothing else to show. */
export function MouseMessage({ pose, title, message, children }: MouseMessageProps) {
  const { isShort, isNarrow, insets } = useLayout();
  const isLarge = !isShort && !isNarrow;
  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingTop: 12,
        paddingBottom: insets.bottom + (isShort ? 12 : 140),
      }}
    >
      <View className={`flex-row items-center justify-center ${isNarrow ? 'gap-2.5' : 'gap-6'}`}>
        <MouseCharacter pose={pose} height={isLarge ? 260 : isNarrow ? 120 : 190} />
        <View className="max-w-[380px] flex-1 items-start gap-5">
          <SpeechBubble accessible className={`w-full gap-2 ${isLarge ? 'p-7' : 'p-4'}`}>
            <AppText size={isLarge ? 26 : 20} weight="semibold" color={colors.onBubble}>
              {title}
            </AppText>
            <AppText size={isLarge ? 17 : 15} color={colors.onBubble}>
              {message}
            </AppText>
          </SpeechBubble>
          {children}
        </View>
      </View>
    </ScrollView>
  );
}
