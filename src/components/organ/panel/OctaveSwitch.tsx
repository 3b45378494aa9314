import { formatOctaveLabel, MAX_OCTAVE_OFFSET, MIN_OCTAVE_OFFSET } from '../../../domain/keyboard/keyRange';
import { clampNumber } from '../../../domain/math';
import { useSetting, useStores } from '../../../hooks/useStores';
import { AppText } from '../../common/AppText';
import { ControlHighlight } from '../../guide/ControlHighlight';
import { PanelButton } from './PanelButton';
import { PanelRecess } from './PanelRecess';

export function OctaveSwitch({ isLarge }: { isLarge: boolean }) {
  const { settings } = useStores();
  const octaveOffset = useSetting('octaveOffset');
  const noteNaming = useSetting('noteNaming');
  const shiftOctave = (direction: 1 | -1) => {
    const state = settings.getState();
    const nextOffset = state.settings.octaveOffset + direction;
    state.updateSettings({ octaveOffset: clampNumber(nextOffset, MIN_OCTAVE_OFFSET, MAX_OCTAVE_OFFSET) });
  };

  return (
    <PanelRecess>
      <PanelButton
        testID="octave-down"
        label="Octave down"
        icon="minus"
        isDisabled={octaveOffset === MIN_OCTAVE_OFFSET}
        onPress={() => shiftOctave(-1)}
      >
        <ControlHighlight control="octaveDown" />
      </PanelButton>
      <AppText
        testID="octave-label"
        size={(isLarge ? 16 : 14) - (noteNaming === 'solfege' ? 1 : 0)}
        weight="semibold"
        numberOfLines={1}
        style={{ width: isLarge ? 74 : 58, textAlign: 'center' }}
      >
        {formatOctaveLabel(octaveOffset, noteNaming)}
      </AppText>
      <PanelButton
        testID="octave-up"
        label="Octave up"
        icon="plus"
        isDisabled={octaveOffset === MAX_OCTAVE_OFFSET}
        onPress={() => shiftOctave(1)}
      >
        <ControlHighlight control="octaveUp" />
      </PanelButton>
    </PanelRecess>
  );
}
