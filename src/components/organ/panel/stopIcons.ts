import type { StopId } from '../../../domain/music/stopIds';
import type { IconName } from '../../common/Icon';

/** Tells the stops apart for a child who cannot read their names. */
export const STOP_ICONS: Record<StopId, IconName> = {
  principal8: 'church',
  stoppedFlute8: 'feather',
  flute8: 'bird',
  tutti: 'crown',
  mixture3: 'shimmer',
  subBass16: 'elephant',
  trumpet8: 'trumpet',
  trombone16: 'weather-lightning',
  crumhorn8: 'bee',
};
