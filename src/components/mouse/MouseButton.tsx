import { StyleSheet } from 'react-native';
import { TouchButton } from '../common/TouchButton';
import { Light } from '../organ/Light';
import { MouseArtwork } from './MouseArtwork';

/** In the order of the `portrait` light levels. */
const POSES = ['wave', 'listen', 'cheer'] as const;

/** Pip listens while notes sound and cheers at a named chord. */
export function MouseButton({
  size,

  onPress,
}: {
  size: number;

  onPress(): void;
}) {
  return (
    <TouchButton
      testID="guide-button"
      label="Open Pip's guide"

      onPress={onPress}
      className="overflow-hidden rounded-full border border-accent bg-control"
      style={{ width: size, height: size }}
    >
      {POSES.map((pose, index) => (
        <Light
          key={pose}
          testID={`light-portrait-${pose}`}
          group="portrait"
          index={index}
          style={StyleSheet.absoluteFill}
        >
          <MouseArtwork pose={pose} isPortrait />
        </Light>
      ))}
    </TouchButton>
  );
}
