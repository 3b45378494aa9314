import Slider from '@react-native-community/slider';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampNumber } from '../../domain/math';
import { colors, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { createAdjustableProps, type AdjustableValue } from './accessibilityActions';

/** Twice the 16 dp by which Android insets its track, so the drawn thumb follows the native one. */
const THUMB_WIDTH = 32;
/** Android's slider ignores its height and is about 18 dp high. It is transparent, so only its touch area grows. */
const TOUCH_AREA_STYLE = Platform.select({ android: { transform: [{ scaleY: 2.5 }] } });

interface TrackSliderProps {
  testID: string;
  value: AdjustableValue;
  /** The change that one screen reader swipe makes. */
  accessibilityStep: number;
  onChange(value: number): void;
  trackHeight: number;
  trackColor: string;
  /** Drawn centered in a box THUMB_WIDTH wide. */
  thumb: ReactNode;
}

/** An integer slider. The native slider takes the touches, transparent, over a drawn track and thumb. */
export function TrackSlider({
  testID,
  value,
  accessibilityStep,
  onChange,
  trackHeight,
  trackColor,
  thumb,
}: TrackSliderProps) {
  // Without this gesture, a drag on the native slider cancels every held key on Android.
  const gesture = useMemo(
    () =>
      Gesture.Native().shouldActivateOnStart(true).disallowInterruption(true).shouldCancelWhenOutside(false),
    [],
  );
  const fraction = (value.now - value.min) / (value.max - value.min);
  const adjustValue = (direction: number) =>
    onChange(clampNumber(value.now + direction * accessibilityStep, value.min, value.max));

  return (
    <View
      testID={testID}
      className="justify-center"
      style={{ height: MIN_TOUCH_SIZE }}
      {...createAdjustableProps(value, adjustValue)}
    >
      <View
        className="mx-1 flex-row overflow-hidden rounded-full"
        style={{ height: trackHeight, backgroundColor: trackColor }}
      >
        <View style={{ flex: fraction, backgroundColor: colors.accent }} />
        <View style={{ flex: 1 - fraction }} />
      </View>
      <View className="absolute inset-0 flex-row items-center">
        <View style={{ flex: fraction }} />
        <View className="items-center" style={{ width: THUMB_WIDTH }}>
          {thumb}
        </View>
        <View style={{ flex: 1 - fraction }} />
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={gesture}>
          {/* The gesture needs a native view, and the slider's own root is flattened away. */}
          <View collapsable={false} className="overflow-hidden">
            <Slider
              testID={`${testID}-input`}
              style={[{ height: MIN_TOUCH_SIZE }, TOUCH_AREA_STYLE]}
              value={value.now}
              minimumValue={value.min}
              maximumValue={value.max}
              step={1}
              tapToSeek
              thumbSize={THUMB_WIDTH}
              thumbTintColor="transparent"
              minimumTrackTintColor="transparent"
              maximumTrackTintColor="transparent"
              onValueChange={onChange}
            />
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}
