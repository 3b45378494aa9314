import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyRectangle } from '../../../domain/keyboard/keyGeometry';
import { getKeyMidi } from '../../../domain/keyboard/keyRange';
import { getNoteName } from '../../../domain/music/noteNames';
import { getOctaveNumber } from '../../../domain/music/pitch';
import { useKeyboardStore, useSetting, useStores } from '../../../hooks/useStores';
import { applyOpacity, colors } from '../../../theme/tokens';
import { createActivationProps } from '../../common/accessibilityActions';
import { Light } from '../Light';
import { KeyArtwork } from './KeyArtwork';
import { KeyLabel } from './KeyLabel';

const styles = StyleSheet.create({
  key: { position: 'absolute' },
  blackKey: { zIndex: 1, borderRadius: 6, boxShadow: `1px 3px 5px ${applyOpacity(colors.black, 0.45)}` },
});

/** The only part of a key that renders when it is pressed. */
function KeyButton({
  rectangle,
  label,
  children,
}: {
  rectangle: KeyRectangle;
  label: string;
  children: ReactNode;
}) {
  const { keyIndex, isBlack, x, y, width, height } = rectangle;
  const { tapKey } = useStores().keyboard.getState();
  const isHeld = useKeyboardStore((state) => state.heldKeyIndices.has(keyIndex));
  const activationProps = useMemo(() => createActivationProps(() => tapKey(keyIndex)), [tapKey, keyIndex]);
  return (
    <View
      testID={`key-${keyIndex}`}
      role="button"
      aria-label={label}
      aria-selected={isHeld}
      {...activationProps}
      style={[styles.key, isBlack && styles.blackKey, { left: x, top: y, width, height }]}
    >
      {children}
    </View>
  );
}

export const Key = memo(function Key({ rectangle }: { rectangle: KeyRectangle }) {
  const { keyIndex, isBlack } = rectangle;
  const naming = useSetting('noteNaming');
  const midi = getKeyMidi(keyIndex, useSetting('octaveOffset'));
  const renderFace = (isPressed: boolean) => (
    <>
      <KeyArtwork rectangle={rectangle} isPressed={isPressed} />
      {!isBlack && <KeyLabel rectangle={rectangle} midi={midi} naming={naming} isPressed={isPressed} />}
    </>
  );

  return (
    <KeyButton
      rectangle={rectangle}
      label={`${getNoteName(midi, naming).replace('#', ' sharp')} ${getOctaveNumber(midi)}`}
    >
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        {renderFace(false)}
        <Light testID={`light-key-${keyIndex}`} group="key" index={keyIndex} style={StyleSheet.absoluteFill}>
          {renderFace(true)}
        </Light>
      </View>
    </KeyButton>
  );
});
