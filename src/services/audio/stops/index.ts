import type { StopId } from '../../../domain/music/stopIds';
import { CRUMHORN_8 } from './crumhorn8';
import { FLUTE_8 } from './flute8';
import { MIXTURE_3 } from './mixture3';
import { PRINCIPAL_8 } from './principal8';
import type { Stop } from './Stop';
import { STOPPED_FLUTE_8 } from './stoppedFlute8';
import { SUB_BASS_16 } from './subBass16';
import { TROMBONE_16 } from './trombone16';
import { TRUMPET_8 } from './trumpet8';
import { TUTTI } from './tutti';

// The spectra derive from measurements of the organ of Bureå Church; docs/sound.md has the credit.
export const STOPS: Record<StopId, Stop> = {
  principal8: PRINCIPAL_8,
  stoppedFlute8: STOPPED_FLUTE_8,
  flute8: FLUTE_8,
  tutti: TUTTI,
  mixture3: MIXTURE_3,
  subBass16: SUB_BASS_16,
  trumpet8: TRUMPET_8,
  trombone16: TROMBONE_16,
  crumhorn8: CRUMHORN_8,
};
