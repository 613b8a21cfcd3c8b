/** Hands back the earlier object for a key while its content is the same, so that React sees no change. */
export function createSteady<T>(): (key: string, value: T) => T {
  const known = new Map<string, { content: string; value: T }>();
  return (key, value) => {
    const content = JSON.stringify(value);
    const earlier = known.get(key);
    if (earlier?.content === content) return earlier.value;
    known.set(key, { content, value });
    return value;
  };
}
