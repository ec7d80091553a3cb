import { readFileSync, writeFileSync } from 'node:fs';
import { addMilliseconds } from '@/shared/rules/time';

/** A stopped clock that a test and a server process share through the file at `clockPath`. */
export function createFileClock(clockPath: string) {
  const clock = {
    now: () => new Date(readFileSync(clockPath, 'utf8')),
    set: (instant: Date | string) => writeFileSync(clockPath, new Date(instant).toISOString()),
    advance: (durationMs: number) => clock.set(addMilliseconds(clock.now(), durationMs)),
  };
  return clock;
}
