/** A closed page runs nothing, and an open one goes on polling while it is hidden. */
export const syncInBackground: (wanted: boolean) => Promise<void> = () => Promise.resolve();
