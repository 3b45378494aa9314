import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { STOP_IDS } from '../../../domain/music/stopIds';
import { useKnobRotation } from '../../../hooks/useKnobRotation';
import { useSetting, useStores } from '../../../hooks/useStores';
import { STOPS } from '../../../services/audio/stops';
import { createAdjustableProps } from '../../common/accessibilityActions';
import { ControlHighlight } from '../../guide/ControlHighlight';
import { DetentMarker } from '../../guide/DetentMarker';
import { KnobBase, KnobFace } from './KnobArtwork';

export function StopKnob({ size }: { size: number }) {
  const { settings } = useStores();
  const stopId = useSetting('stopId');
  const detentIndex = STOP_IDS.indexOf(stopId);

  const selectDetent = useCallback(
    (index: number) => {
      const nextStopId = STOP_IDS[index];
      const state = settings.getState();
      if (nextStopId && nextStopId !== state.settings.stopId) state.updateSettings({ stopId: nextStopId });
    },
    [settings],
  );
  const selectNextDetent = useCallback(
    () => selectDetent((STOP_IDS.indexOf(settings.getState().settings.stopId) + 1) % STOP_IDS.length),
    [selectDetent, settings],
  );
  const { gesture, rotationStyle } = useKnobRotation({
    size,
    detentIndex,
    onRotate: selectDetent,
    onTap: selectNextDetent,
  });

  const value = {
    label: 'Organ stop',
    min: 1,
    max: STOP_IDS.length,
    now: detentIndex + 1,
    text: STOPS[stopId].displayName,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="stop-knob"
        collapsable={false}
        style={{ width: size, height: size }}
        {...createAdjustableProps(value, (direction) => selectDetent(detentIndex + direction))}
      >
        <KnobBase detentIndex={detentIndex} />
        <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
          <KnobFace />
        </Animated.View>
        <ControlHighlight control="stopKnob" />
        <DetentMarker knobSize={size} />
      </View>
    </GestureDetector>
  );
}
