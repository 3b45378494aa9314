import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useKeyframes } from '../../hooks/useKeyframes';
import { useLayout } from '../../hooks/useLayout';
import { useSoftKeyboardHeight } from '../../hooks/useSoftKeyboardHeight';
import { AppText, FontScaleLimit } from '../common/AppText';
import { Overlay } from '../common/Overlay';
import { PillButton } from '../common/PillButton';
import { BeatControls } from './BeatControls';
import { TempoControls } from './TempoControls';

const MAX_WIDTH = 760;
const SLIDE_IN = { from: { transform: [{ translateY: 80 }] } };

export function MetronomeSheet({ onClose }: { onClose(): void }) {
  const { width, insets, isNarrow, isShort } = useLayout();
  const keyboardHeight = useSoftKeyboardHeight();
  const sheetWidth = Math.min(MAX_WIDTH, width - insets.left - insets.right);
  const isStacked = isNarrow && !isShort;
  return (
    <Overlay
      label="Metronome"
      onDismiss={onClose}
      style={{ alignItems: 'center', justifyContent: 'flex-end' }}
    >
      <Animated.View style={[{ width: sheetWidth }, useKeyframes(SLIDE_IN, 200, 1)]}>
        <FontScaleLimit value={1.2}>
          <View
            className="rounded-t-[24px] border border-b-0 border-cardBorder bg-card pt-2"
            style={{ paddingHorizontal: sheetWidth < 700 ? 14 : 26, paddingBottom: insets.bottom + 18 }}
          >
            <View className="flex-row items-center justify-between">
              <AppText role="heading" size={20} weight="bold">
                Metronome
              </AppText>
              <PillButton
                testID="metronome-close"
                label="Close"
                icon="close"
                variant="plain"
                isIconOnly
                onPress={onClose}
              />
            </View>
            <View className={isStacked ? 'gap-5' : 'flex-row items-center gap-6'}>
              <View className={isStacked ? '' : 'flex-1'}>
                <TempoControls />
              </View>
              <View style={isStacked ? undefined : { width: Math.min(340, sheetWidth / 2) }}>
                <BeatControls />
              </View>
            </View>
          </View>
        </FontScaleLimit>
      </Animated.View>
      {/* Lifts the sheet above the soft keyboard, as far as the top of the window. */}
      <View className="bg-card" style={{ width: sheetWidth, height: keyboardHeight, flexShrink: 1 }} />
    </Overlay>
  );
}
