const texts = new WeakMap<object, string>();

const isObject = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

const recordJson = (record: unknown): string => {
  if (!isObject(record)) {
    return JSON.stringify(record);
  }
  const text = texts.get(record) ?? JSON.stringify(record);
  texts.set(record, text);
  return text;
};

/**
 * As `JSON.stringify`, but converts each record of a list only once. Without a
 * JIT, converting them all again takes almost a third of a save among 2,000 dives.
 */
export const recordsJson = (value: unknown): string => {
  if (Array.isArray(value)) {
    return `[${value.map(recordJson).join()}]`;
  }
  if (!isObject(value)) {
    return JSON.stringify(value);
  }
  const fields = Object.entries(value)
    .filter(([, field]) => field !== undefined)
    .map(([key, field]) => `${JSON.stringify(key)}:${recordsJson(field)}`);
  return `{${fields.join()}}`;
};
