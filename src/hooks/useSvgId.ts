import { useId } from 'react';

/** Returns an id for an SVG definition and the `url()` that refers to it. */
export function useSvgId(): [id: string, reference: string] {
  const id = useId().replace(/\W/g, '');
  return [id, `url(#${id})`];
}
