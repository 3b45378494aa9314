import { memo } from 'react';
import { View } from 'react-native';
import type { PawGesture } from '../../domain/guide/guideTypes';
import {
  BLACK_KEY_HEIGHT_RATIO,
  type KeyGeometry,
  type KeyRectangle,
  type Point,
} from '../../domain/keyboard/keyGeometry';
import { getNoteName } from '../../domain/music/noteNames';
import { useGuideStore, useSetting } from '../../hooks/useStores';
import { applyOpacity, colors, getNoteColor } from '../../theme/tokens';
import { getLabelDisc } from '../organ/keyboard/KeyLabel';
import { ControlHighlight } from './ControlHighlight';
import { GestureIndicator } from './GestureIndicator';
import { HoldRing } from './HoldRing';
import { PulsingOutline } from './PulsingOutline';

const PAW_SIZE = 50;

/**
 * A child touches the paw itself, so on a white key it stays clear of the black keys. It goes above the
 * key's name where there is room, and over the name otherwise.
 */
function getPawPosition(key: KeyRectangle): Point & { coversName: boolean } {
  const x = key.x + key.width / 2;
  if (key.isBlack) return { x, y: key.y + key.height * 0.66, coversName: false };
  const { centerY, diameter } = getLabelDisc(key);
  const yAboveName = centerY - diameter / 2 - PAW_SIZE / 2;
  const coversName = yAboveName - PAW_SIZE / 3 < key.height * BLACK_KEY_HEIGHT_RATIO;
  return { x, y: key.y + (coversName ? centerY - 6 : yAboveName), coversName };
}

/** Outlines a black key whole, and a white key below the black ones. */
const KeyHighlight = memo(function KeyHighlight({ rectangle }: { rectangle: KeyRectangle }) {
  const { keyIndex, isBlack, x, y, width, height } = rectangle;
  const topInset = isBlack ? 5 : height * BLACK_KEY_HEIGHT_RATIO;
  const color = getNoteColor(keyIndex);
  return (
    <PulsingOutline
      testID={`highlight-key-${keyIndex}`}
      style={{
        left: x,
        top: y + topInset,
        width,
        height: height - topInset - (isBlack ? 0 : 4),
        borderWidth: 4,
        borderRadius: 9,
        borderColor: color,
        boxShadow: `0 0 0 1px ${applyOpacity(colors.onBubble, 0.6)}, 0 0 12px 2px ${color}`,
      }}
    />
  );
});

function KeyboardPaws({ paw, geometry }: { paw: PawGesture; geometry: KeyGeometry }) {
  const naming = useSetting('noteNaming');
  const keyIndices = paw.motion === 'slide' ? [paw.fromKeyIndex, paw.toKeyIndex] : paw.keyIndices;
  const placements = keyIndices
    .flatMap((keyIndex) => geometry.keys[keyIndex] ?? [])
    .map((key) => ({ ...getPawPosition(key), keyIndex: key.keyIndex }));
  const [start, end] = placements;
  if (paw.motion === 'slide' && start && end) {
    return (
      <GestureIndicator
        motion="slide"
        size={PAW_SIZE}
        x={start.x}
        y={start.y}
        slideX={end.x - start.x}
        slideY={end.y - start.y}
      />
    );
  }
  return placements.map(({ keyIndex, x, y, coversName }) => (
    <GestureIndicator
      key={keyIndex}
      motion={paw.motion}
      size={PAW_SIZE}
      x={x}
      y={y}
      text={coversName ? getNoteName(keyIndex, naming) : undefined}
    />
  ));
}

/** The guide's outlines, paws and ring, drawn over the keys. */
export function KeyboardCues({ geometry }: { geometry: KeyGeometry }) {
  const { keyIndices = [], paw, holdTimer } = useGuideStore((state) => state.cue);
  const heldKey = holdTimer && geometry.keys[holdTimer.keyIndex];
  return (
    <View aria-hidden className="absolute inset-0 z-20" style={{ pointerEvents: 'none' }}>
      <ControlHighlight control="keyboard" />
      {geometry.keys
        .filter(({ keyIndex }) => keyIndices.includes(keyIndex))
        .map((rectangle) => (
          <KeyHighlight key={rectangle.keyIndex} rectangle={rectangle} />
        ))}
      {paw && <KeyboardPaws paw={paw} geometry={geometry} />}
      {heldKey && (
        <HoldRing
          center={{ x: heldKey.x + heldKey.width / 2, y: heldKey.y + Math.max(46, heldKey.height * 0.32) }}
          startMs={holdTimer.startMs}
          durationMs={holdTimer.durationMs}
        />
      )}
    </View>
  );
}
