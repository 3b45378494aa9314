import { View } from 'react-native';
import { createRange } from '../../domain/math';
import { MAX_BEATS_PER_BAR } from '../../domain/metronome/limits';
import { useMetronomeStore, useSetting, useStores, useUpdateSettings } from '../../hooks/useStores';
import { Caption } from '../common/AppText';
import { ChoiceChip } from '../common/ChoiceChip';
import { PillButton } from '../common/PillButton';
import { BeatDots } from './BeatDots';

export function BeatControls() {
  const beatsPerBar = useSetting('beatsPerBar');
  const updateSettings = useUpdateSettings();
  const isRunning = useMetronomeStore((state) => state.isRunning);
  const { tapTempo, toggleMetronome } = useStores().metronome.getState();
  return (
    <View className="gap-2">
      <Caption>Beats per bar</Caption>
      <View role="radiogroup" aria-label="Beats per bar" className="flex-row gap-1">
        {createRange(MAX_BEATS_PER_BAR).map((index) => (
          <ChoiceChip
            key={index}
            testID={`beats-${index + 1}`}
            label={`${index + 1} per bar`}
            text={String(index + 1)}
            isSelected={index + 1 === beatsPerBar}
            style={{ flex: 1 }}
            onPress={() => updateSettings({ beatsPerBar: index + 1 })}
          />
        ))}
      </View>
      <View className="items-center py-3">
        <BeatDots size={16} gap={14} />
      </View>
      <View className="flex-row gap-2.5">
        <PillButton
          testID="tap-tempo"
          label="Tap tempo"
          icon="gesture-tap"
          size={54}
          style={{ flex: 1, paddingHorizontal: 8 }}
          onPress={tapTempo}
        />
        <PillButton
          testID="metronome-start"
          label={isRunning ? 'Stop' : 'Start'}
          icon={isRunning ? 'stop' : 'play'}
          variant="primary"
          size={54}
          style={{ flex: 1, paddingHorizontal: 8 }}
          onPress={toggleMetronome}
        />
      </View>
    </View>
  );
}
