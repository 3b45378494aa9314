import {
  getKeyIndexAt,
  getKeyIndicesAlong,
  type KeyGeometry,
  type Point,
} from '../domain/keyboard/keyGeometry';
import type { KeyboardStore } from './keyboardStore';

type Touches = readonly (Point & { id: number })[];

/** Turns touches, in the keyboard's coordinates, into actions of the keyboard store. */
export function createTouchHandlers(keyboard: KeyboardStore, geometry: KeyGeometry) {
  const { movePointers, cancelTouches } = keyboard.getState();
  const lastPoints = new Map<number, Point>();

  return {
    handleDown(touches: Touches) {
      touches.forEach((touch) => lastPoints.set(touch.id, touch));
      movePointers(
        touches.map((touch) => ({ pointerId: touch.id, keyIndex: getKeyIndexAt(geometry, touch) })),
      );
    },

    /** Moves are sampled, so every key between two samples is played. */
    handleMove(touches: Touches) {
      movePointers(
        touches.flatMap((touch) => {
          const lastPoint = lastPoints.get(touch.id);
          if (!lastPoint) return [];
          lastPoints.set(touch.id, touch);
          // The first key is the one that the finger is already on.
          const enteredKeyIndices = getKeyIndicesAlong(geometry, lastPoint, touch).slice(1);
          return enteredKeyIndices.map((keyIndex) => ({ pointerId: touch.id, keyIndex }));
        }),
      );
    },

    handleUp(touches: Touches) {
      touches.forEach(({ id }) => lastPoints.delete(id));
      movePointers(touches.map(({ id }) => ({ pointerId: id, keyIndex: null })));
    },

    handleCancel() {
      lastPoints.clear();
      cancelTouches();
    },
  };
}
