import isEqual from 'fast-deep-equal';

/**
 * The fields of `after` that differ from `before`. Saving only these leaves alone what another phone
 * changed meanwhile, and what a form had to round in order to show.
 */
export const changedFields = <Fields extends object>(
  before: Fields | undefined,
  after: Fields,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(after).filter(([key, value]) => !isEqual(before?.[key as keyof Fields], value)),
  ) as Partial<Fields>;
