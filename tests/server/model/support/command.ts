import fc from 'fast-check';
import type { Role } from '@/shared/enums';
import type { Model } from './model';

/** A POST request, with the outcome that the model expects. */
export interface Command {
  /** The sender. The command is skipped if they are deleted or suspended. */
  userId: string | null;
  path: string;
  body?: object;
  /** True for a 200, and false for a 4xx that changes nothing. */
  isAllowed: boolean;
  /** Applies an allowed command to the model. */
  applyEffect?: () => void;
}

/** Returns undefined when the model has no record for the command. */
export type CommandFactory = (model: Model, random: Random) => Command | undefined;

/** A factory's weight is its relative frequency. */
export type WeightedFactories = [weight: number, CommandFactory][];

export function createRandom(seed: number) {
  const [integers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[integers.next().value % items.length];
  }

  /** Picks a preferred item 3 times in 4, so that commands mostly succeed and sometimes fail. */
  function pickPreferred<Item>(items: Item[], isPreferred: (item: Item) => unknown) {
    const eligibleItems = pickItem([true, true, true, false]) ? items.filter(isPreferred) : items;
    return pickItem<Item | undefined>(eligibleItems);
  }

  return { pickItem, pickPreferred };
}

export type Random = ReturnType<typeof createRandom>;

export function listUserIds(model: Model, ...roles: Role[]) {
  return model.users.filter(({ role }) => roles.includes(role)).map(({ id }) => id);
}

export function getCoordinatorId(model: Model) {
  return listUserIds(model, 'coordinator')[0];
}
