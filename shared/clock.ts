/** The only source of the current time, so that tests and the dev panel can set it. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
