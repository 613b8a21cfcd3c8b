/** A phone has its engines built in. */
export function useOfflineEngines(): void {}
