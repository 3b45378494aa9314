import { Keyboard, View } from 'react-native';
import { MAX_BPM, MIN_BPM } from '../../domain/metronome/limits';
import { clampBpm } from '../../domain/metronome/tempo';
import { useRepeatingPress } from '../../hooks/useRepeatingPress';
import { useSetting, useStores, useUpdateSettings } from '../../hooks/useStores';
import { colors } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { TrackSlider } from '../common/TrackSlider';
import { TempoField } from './TempoField';

const LARGE_STEP = 5;
const STEP_BUTTONS = {
  [1]: { testID: 'bpm-up', label: 'Faster', icon: 'plus' },
  [-1]: { testID: 'bpm-down', label: 'Slower', icon: 'minus' },
} as const;

function TempoStepButton({ direction }: { direction: 1 | -1 }) {
  const { settings } = useStores();
  const changeTempo = (step: number) => {
    const state = settings.getState();
    state.updateSettings({ bpm: clampBpm(state.settings.bpm + direction * step) });
  };
  const pressProps = useRepeatingPress(
    () => changeTempo(1),
    () => changeTempo(LARGE_STEP),
  );
  return (
    <PillButton
      {...STEP_BUTTONS[direction]}
      isIconOnly
      size={56}
      onPress={pressProps.onPress}
      onPressedChange={(isPressed) => {
        // Leaving the field commits a typed tempo, so the step starts from it.
        Keyboard.dismiss();
        pressProps.onPressedChange(isPressed);
      }}
    />
  );
}

export function TempoControls() {
  const bpm = useSetting('bpm');
  const updateSettings = useUpdateSettings();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-1">
        <TempoStepButton direction={-1} />
        <TempoField />
        <TempoStepButton direction={1} />
      </View>
      <View>
        <TrackSlider
          testID="bpm-slider"
          value={{ label: 'Tempo', min: MIN_BPM, max: MAX_BPM, now: bpm, text: `${bpm} beats per minute` }}
          accessibilityStep={LARGE_STEP}
          onChange={(nextBpm) => updateSettings({ bpm: clampBpm(nextBpm) })}
          trackHeight={6}
          trackColor={colors.inactive}
          thumb={<View className="h-7 w-7 rounded-full bg-bubble" />}
        />
        <View aria-hidden className="flex-row justify-between px-1">
          {[MIN_BPM, MAX_BPM].map((limit) => (
            <AppText key={limit} size={12} color={colors.secondary}>
              {limit}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}
