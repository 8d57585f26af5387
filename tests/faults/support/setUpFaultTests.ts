import { afterEach, beforeEach, vi } from 'vitest';

/** Gives each test fake timers, and hides the log lines that injected faults cause. */
export function setUpFaultTests(): void {
  beforeEach(() => {
    vi.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
    // Redux Toolkit's development checks would take most of the run time.
    vi.stubEnv('NODE_ENV', 'production');
    vi.spyOn(console, 'warn').mockReturnValue();
    vi.spyOn(console, 'error').mockReturnValue();
  });
  afterEach(() => void vi.useRealTimers());
}
