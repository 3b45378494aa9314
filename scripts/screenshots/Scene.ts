import type { AppDriver, LaunchOptions } from '../../test/e2e/AppDriver';

export interface Scene extends Omit<LaunchOptions, 'size'> {
  name: string;
  /** Brings the launched app into the state to capture. */
  prepare?(app: AppDriver): Promise<void>;
}
