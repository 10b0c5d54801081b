// Saving and exporting in Chromium. Shared by the browser tests and the benchmark.
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { Framing } from './api';
import { frameWindow, searchAddress } from './searches';

export async function echoAddress(serverUrl: string, symbolId: string, framing?: Framing): Promise<string> {
  return serverUrl + searchAddress('echo', await frameWindow(serverUrl, { symbolId, ...framing }));
}

export async function saveAs(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save workspace' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).waitFor({ state: 'detached' });
}

/** Downloads from the open export sheet. `ms` runs from the tap until the browser has the file. */
export async function download(
  page: Page,
  format: 'Image' | 'Animated GIF',
): Promise<{ name: string; bytes: Buffer; ms: number }> {
  await page.getByRole('radio', { name: format }).tap();
  const began = performance.now();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download' }).tap(),
  ]);
  const ms = performance.now() - began;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()), ms };
}

/** Copies the one stored workspace until there are `total`, each on the next of `symbolIds`. */
export async function multiplyWorkspace(page: Page, total: number, symbolIds: string[]): Promise<void> {
  await page.evaluate(
    async ({ total, symbolIds }) => {
      const opening = indexedDB.open('echoes');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const transaction = opening.result.transaction('workspaces', 'readwrite');
      const store = transaction.objectStore('workspaces');
      const reading = store.getAll();
      await new Promise((resolve) => (reading.onsuccess = resolve));
      // Keys sort as "echoes.findings.…", then "echoes.workspace.…".
      const [findings, workspace] = reading.result as string[];
      for (let copy = 1; copy < total; copy++) {
        const record = JSON.parse(workspace) as {
          state: { id: string; name: string; savedAt: string; window: { symbolId: string } };
        };
        const { state } = record;
        state.id = crypto.randomUUID();
        state.name = `Copy ${copy}`;
        state.savedAt = new Date(Date.parse(state.savedAt) - copy * 60_000).toISOString();
        state.window.symbolId = symbolIds[copy % symbolIds.length];
        store.put(findings, `echoes.findings.${state.id}`);
        store.put(JSON.stringify(record), `echoes.workspace.${state.id}`);
      }
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    { total, symbolIds },
  );
}
