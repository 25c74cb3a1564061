const texts = new WeakMap<object, string>();

/** A record as JSON. Records are immutable, so a save converts only those that changed. */
export const recordText = (record: object): string => {
  const text = texts.get(record) ?? JSON.stringify(record);
  texts.set(record, text);
  return text;
};
