import { execFileSync } from 'node:child_process';
import manifest from '../app.json';

function cacheVersionWith(EXPO_PUBLIC_API_URL) {
  return execFileSync(process.execPath, ['-p', "require('../metro.config').cacheVersion"], {
    cwd: __dirname,
    env: { ...process.env, EXPO_PUBLIC_API_URL },
    encoding: 'utf8',
  });
}

it('reuses no cached code once the manifest or the server’s address has changed', () => {
  const [one, other] = ['https://one.example', 'https://other.example'].map(cacheVersionWith);
  expect(one).not.toBe(other);
  expect(one).toContain(JSON.stringify(manifest));
});
