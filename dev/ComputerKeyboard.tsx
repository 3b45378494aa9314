import { useEffect } from 'react';
import { useStores } from '../src/hooks/useStores';

/** Physical key codes by key index: the Z row is the lower octave and the Q row the upper one. */
const KEY_CODES = [...'ZSXDCVGBHNJMQ2W3ER5T6Y7UI'].map((name) =>
  /\d/.test(name) ? `Digit${name}` : `Key${name}`,
);
const FIRST_POINTER_ID = 1000;

/** Plays the organ from a computer keyboard, since a mouse cannot hold a chord. */
export function ComputerKeyboard() {
  const { keyboard, lifecycle } = useStores();

  useEffect(() => {
    const { movePointers, releaseAllKeys } = keyboard.getState();
    const handleKey = (event: KeyboardEvent) => {
      const keyIndex = KEY_CODES.indexOf(event.code);
      if (keyIndex < 0 || event.repeat) return;
      const isShortcut = event.ctrlKey || event.metaKey || event.target instanceof HTMLInputElement;
      const isPress = event.type === 'keydown' && !isShortcut && lifecycle.getState().isInstrumentFocused;
      movePointers([{ pointerId: FIRST_POINTER_ID + keyIndex, keyIndex: isPress ? keyIndex : null }]);
    };
    const controller = new AbortController();
    window.addEventListener('keydown', handleKey, controller);
    window.addEventListener('keyup', handleKey, controller);
    window.addEventListener('blur', releaseAllKeys, controller);
    return () => controller.abort();
  }, [keyboard, lifecycle]);

  return null;
}
