import type { KeyActivity } from '../../hooks/useKeyActivity';

export const ACTIVITY_OPACITIES: Record<KeyActivity, number> = { idle: 0, sequenced: 0.45, held: 1 };
