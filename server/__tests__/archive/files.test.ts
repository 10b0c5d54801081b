import { readdirSync, readFileSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../../../testing/product';
import { replaceFile } from '../../src/archive/files';

vi.mock('node:fs/promises', { spy: true });

test('a rename that Windows refuses is tried again, and any other failure keeps the old text', async () => {
  const folder = scratchFolder();
  const path = join(folder, 'manifest.json');
  const failOnce = (code: string) =>
    vi.mocked(rename).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  ['EPERM', 'EBUSY', 'EACCES'].forEach(failOnce);
  await replaceFile(path, 'first');
  failOnce('EIO');
  await expect(replaceFile(path, 'second')).rejects.toThrow('EIO');
  expect([readdirSync(folder), readFileSync(path, 'utf8')]).toEqual([['manifest.json'], 'first']);
});
