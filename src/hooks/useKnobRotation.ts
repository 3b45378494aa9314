import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import type { Point } from '../domain/keyboard/keyGeometry';
import { getDetentAngle, getNearestDetentIndex, rotateKnob } from '../domain/keyboard/knobGeometry';

const DRAG_THRESHOLD = 8;
/** Near the center a small move sweeps a large angle, so moves there are ignored. */
const DEAD_ZONE_RADIUS = 8;
const SPRING = { duration: 300, dampingRatio: 0.65 };

interface KnobOptions {
  size: number;
  detentIndex: number;
  onRotate(detentIndex: number): void;
  onTap(): void;
}

/** `onRotate` and `onTap` must be stable, since a new gesture would lose the drag in progress. */
export function useKnobRotation({ size, detentIndex, onRotate, onTap }: KnobOptions) {
  const angle = useSharedValue(getDetentAngle(detentIndex));
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!isDragging) angle.set(withSpring(getDetentAngle(detentIndex), SPRING));
  }, [angle, detentIndex, isDragging]);

  const gesture = useMemo(
    () =>
      Gesture.Exclusive(
        createRotationGesture(size, angle, onRotate, setIsDragging),
        Gesture.Tap().runOnJS(true).withTestId('stop-knob-tap').maxDuration(60_000).onStart(onTap),
      ),
    [size, angle, onRotate, onTap],
  );
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return { gesture, rotationStyle };
}

function createRotationGesture(
  size: number,
  angle: SharedValue<number>,
  onRotate: (detentIndex: number) => void,
  setIsDragging: (isDragging: boolean) => void,
) {
  const getOffsetFromCenter = ({ x, y }: Point) => ({ x: x - size / 2, y: y - size / 2 });
  let lastOffset: Point = { x: 0, y: 0 };
  let dragAngle = 0;

  return Gesture.Pan()
    .runOnJS(true)
    .withTestId('stop-knob-rotation')
    .minDistance(DRAG_THRESHOLD)
    .onBegin((event) => {
      lastOffset = getOffsetFromCenter(event);
      dragAngle = angle.get();
    })
    .onStart(() => setIsDragging(true))
    .onUpdate((event) => {
      const offset = getOffsetFromCenter(event);
      if (Math.hypot(offset.x, offset.y) >= DEAD_ZONE_RADIUS) {
        dragAngle = rotateKnob(dragAngle, lastOffset, offset);
        angle.set(dragAngle);
        onRotate(getNearestDetentIndex(dragAngle));
      }
      lastOffset = offset;
    })
    .onFinalize(() => setIsDragging(false));
}
