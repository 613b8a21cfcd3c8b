// Expo merges this into its defaults, for this project and for dev/.
module.exports = {
  // Metro caches code with the address already inlined, so each address needs its own entries.
  cacheVersion: `catalog:${process.env.EXPO_PUBLIC_CATALOG_URL ?? ''}`,
};
