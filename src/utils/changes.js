/** The fields of `after` that differ from `before`. Sending only those keeps another phone's edits. */
export const changesBetween = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => JSON.stringify(value ?? null) !== JSON.stringify(before[field] ?? null),
    ),
  );
