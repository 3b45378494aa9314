import type { KeyActivity } from '../../hooks/useKeyActivity';

export const ACTIVITY_OPACITIES: Record<KeyActivity, number> = { idle: 0, held: 1 };
