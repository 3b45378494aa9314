import { StyleSheet, View } from 'react-native';
import { analyzeNotes } from '../../domain/music/analyzeNotes';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useKeyboardStore, useSequencerStore } from '../../hooks/useStores';
import { TouchButton } from '../common/TouchButton';
import { MouseArtwork } from './MouseArtwork';

const POSES = ['wave', 'listen', 'cheer'] as const;

/** All poses stay mounted, so a key press changes opacities and draws nothing. */
function ReactingPortrait() {
  const heldPose = useKeyboardStore(({ heldNotes }) =>
    heldNotes.size === 0
      ? null
      : analyzeNotes(heldNotes, DEFAULT_SETTINGS).kind === 'chord'
        ? 'cheer'
        : 'listen',
  );
  const isSequencePlaying = useSequencerStore((state) => state.isPlaying);
  const currentPose = heldPose ?? (isSequencePlaying ? 'listen' : 'wave');
  return POSES.map((pose) => (
    <View
      key={pose}
      testID={`portrait-${pose}`}
      collapsable={false}
      style={[StyleSheet.absoluteFill, { opacity: pose === currentPose ? 1 : 0 }]}
    >
      <MouseArtwork pose={pose} isPortrait />
    </View>
  ));
}

/** Pip listens while notes sound and cheers at a named chord. */
export function MouseButton({
  size,
  isOpenedByTap,
  onPress,
}: {
  size: number;
  isOpenedByTap: boolean;
  onPress(): void;
}) {
  return (
    <TouchButton
      testID="guide-button"
      label="Open Pip's guide"
      isDisabled={useDoubleTapGuard(isOpenedByTap)}
      onPress={onPress}
      className="overflow-hidden rounded-full border border-accent bg-control"
      style={{ width: size, height: size }}
    >
      <ReactingPortrait />
    </TouchButton>
  );
}
