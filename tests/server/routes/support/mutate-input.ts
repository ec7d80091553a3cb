import type { RouteInput } from './route-row';

export interface Mutation {
  /** "body.dates.0 = null" */
  description: string;
  input: RouteInput;
}

/** The values to try in place of `validValue`. Undefined omits the field. */
type ListReplacements = (validValue: unknown, part: keyof RouteInput) => unknown[];

function replaceChild(container: object, key: string, value: unknown) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  if (value === undefined) delete copy[key];
  else copy[key] = value;
  return copy;
}

function mutateChildren(container: unknown, path: string, listValues: (value) => unknown[]) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.entries(container).flatMap(([key, child]) => {
    const replacements = listValues(child).map((value) => ({
      description: `${path}.${key} = ${JSON.stringify(value)?.slice(0, 60)}`,
      value,
    }));
    return [...replacements, ...mutateChildren(child, `${path}.${key}`, listValues)].map(
      ({ description, value }) => ({ description, value: replaceChild(container, key, value) }),
    );
  });
}

/** Copies of `input` that each differ from it in one value, at any depth. */
export function listMutations(input: RouteInput, listReplacements: ListReplacements): Mutation[] {
  return (['params', 'query', 'body', 'form'] as const).flatMap((part) =>
    mutateChildren(input[part], part, (value) => listReplacements(value, part)).map(
      ({ description, value }) => ({ description, input: { ...input, [part]: value } }),
    ),
  );
}
