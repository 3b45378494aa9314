import { useEffect, useRef } from 'react';

/** A text field that is removed gets no blur event, so this keeps what was typed into it. */
export function useCommitOnUnmount(commit: () => void): void {
  const commitRef = useRef(commit);
  useEffect(() => {
    commitRef.current = commit;
  });
  useEffect(() => () => commitRef.current(), []);
}
