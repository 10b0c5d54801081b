export const cacheStorage: Storage = localStorage;
