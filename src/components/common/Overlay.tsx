import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackPress } from '../../hooks/useBackPress';
import { useKeyframes } from '../../hooks/useKeyframes';
import { useTapGesture } from '../../hooks/useTapGesture';
import { applyOpacity, colors } from '../../theme/tokens';

const FADE_IN = { from: { opacity: 0 } };

/** Takes `children` out of the screen reader's focus order while `overlay` is shown. */
export function OverlayHost({ overlay, children }: { overlay: ReactNode; children: ReactNode }) {
  return (
    <View className="flex-1">
      <View aria-hidden={Boolean(overlay)} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlay}
    </View>
  );
}

interface OverlayProps {
  label: string;
  onDismiss(): void;
  backdropOpacity?: number;
  /** Positions the content. */
  style?: ViewStyle;
  children: ReactNode;
}

/** A modal layer in the view tree. React Native's `Modal` is a separate window that defaults to portrait. */
export function Overlay({ label, onDismiss, backdropOpacity = 0.66, style, children }: OverlayProps) {
  useAnnouncement(label, false);
  useBackPress(() => {
    onDismiss();
    return true;
  });
  return (
    <Animated.View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, style, useKeyframes(FADE_IN, 140, 1)]}
    >
      <GestureDetector gesture={useTapGesture(onDismiss)}>
        <View
          testID="backdrop"
          collapsable={false}
          style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(colors.black, backdropOpacity) }]}
        />
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
