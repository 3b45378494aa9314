import { Text } from 'react-native';
import { useIsGuideActive, useMetronomeStore, useSetting } from '../../hooks/useStores';
import { colors, fonts } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TouchButton } from '../common/TouchButton';
import { ControlHighlight } from '../guide/ControlHighlight';
import { PanelButton } from '../organ/panel/PanelButton';
import { PanelRecess } from '../organ/panel/PanelRecess';
import { BeatDots } from './BeatDots';

/** The icon toggles the metronome and the number opens its sheet. */
export function MetronomeControl({ isLarge, onOpenSheet }: { isLarge: boolean; onOpenSheet(): void }) {
  const bpm = useSetting('bpm');
  const isRunning = useMetronomeStore((state) => state.isRunning);
  const toggleMetronome = useMetronomeStore((state) => state.toggleMetronome);
  const isGuideActive = useIsGuideActive();
  return (
    <PanelRecess>
      <PanelButton
        testID="metronome-toggle"
        label="Metronome"
        role="switch"
        aria-checked={isRunning}
        focusable
        icon="metronome"
        isLit={isRunning}
        ignoresDoubleTap={isGuideActive}
        onPress={toggleMetronome}
      >
        <ControlHighlight control="metronome" />
      </PanelButton>
      <TouchButton
        testID="metronome-open"
        label={`${bpm} BPM, metronome settings`}
        className="h-11 items-center justify-center gap-1 pr-1.5"
        style={{ width: isLarge ? 88 : 74 }}
        onPress={onOpenSheet}
      >
        <AppText size={isLarge ? 17 : 15} weight="semibold" numberOfLines={1}>
          {bpm}
          <Text style={{ fontSize: 11, fontFamily: fonts.medium, color: colors.onWood }}> BPM</Text>
        </AppText>
        <BeatDots size={6} gap={3} />
      </TouchButton>
    </PanelRecess>
  );
}
