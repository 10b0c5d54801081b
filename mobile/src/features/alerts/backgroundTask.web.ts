// A closed page runs nothing, and an open one goes on polling while it is hidden.
export function defineBackgroundSync(): void {}
export async function syncInBackground(): Promise<void> {}
