import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyRectangle } from '../../../domain/keyboard/keyGeometry';
import { getKeyMidi } from '../../../domain/keyboard/keyRange';
import { getNoteName } from '../../../domain/music/noteNames';
import { getOctaveNumber } from '../../../domain/music/pitch';
import { useKeyActivity } from '../../../hooks/useKeyActivity';
import { useSetting, useStores } from '../../../hooks/useStores';
import { applyOpacity, colors } from '../../../theme/tokens';
import { createActivationProps } from '../../common/accessibilityActions';
import { ACTIVITY_OPACITIES } from '../activityOpacities';
import { KeyArtwork } from './KeyArtwork';
import { KeyLabel } from './KeyLabel';

const styles = StyleSheet.create({
  blackKey: { zIndex: 1, borderRadius: 6, boxShadow: `1px 3px 5px ${applyOpacity(colors.black, 0.45)}` },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

export const Key = memo(function Key({ rectangle }: { rectangle: KeyRectangle }) {
  const { keyIndex, isBlack, x, y, width, height } = rectangle;
  const { keyboard } = useStores();
  const activity = useKeyActivity(keyIndex);
  const naming = useSetting('noteNaming');
  const midi = getKeyMidi(keyIndex, useSetting('octaveOffset'));

  const staticProps = useMemo(
    () => ({
      ...createActivationProps(() => keyboard.getState().tapKey(keyIndex)),
      style: [{ position: 'absolute' as const, left: x, top: y, width, height }, isBlack && styles.blackKey],
    }),
    [keyboard, keyIndex, isBlack, x, y, width, height],
  );

  return (
    <View
      testID={`key-${keyIndex}`}
      role="button"
      aria-label={`${getNoteName(midi, naming).replace('#', ' sharp')} ${getOctaveNumber(midi)}`}
      aria-selected={activity === 'held'}
      {...staticProps}
    >
      <View style={styles.layer}>
        <KeyArtwork rectangle={rectangle} isPressed={false} />
      </View>
      <View collapsable={false} style={[styles.layer, { opacity: ACTIVITY_OPACITIES[activity] }]}>
        <KeyArtwork rectangle={rectangle} isPressed />
      </View>
      {!isBlack && (
        <KeyLabel rectangle={rectangle} midi={midi} naming={naming} isPressed={activity === 'held'} />
      )}
    </View>
  );
});
