/** Only the fields that the baker edited, so that another phone's changes to the rest stand. */
export const editedFields = <Fields extends object>(
  fields: Fields,
  dirtyFields: object,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(fields).filter(([name]) => name in dirtyFields),
  ) as Partial<Fields>;
