import { describe, expect, it } from 'vitest';
import { requireEncryption } from '../src/http/transport';
import { readSettings } from '../src/settings';

describe('the settings', () => {
  it('default to loopback with limits on, and take an empty variable as unset', () => {
    expect(readSettings({ PORT: '', TLS_KEY: '' })).toMatchObject({
      port: 8787,
      host: '127.0.0.1',
      dataDir: expect.stringMatching(/echoes([\\/]Data)?$/),
      rateLimit: 1200,
      databaseUrl: undefined,
      tls: undefined,
      proxies: [],
    });
  });

  it.each([
    ['true', ['loopback', 'uniquelocal']],
    ['1', ['loopback', 'uniquelocal']],
    ['false', []],
    ['0', []],
    ['10.1.0.0/16, ::1', ['10.1.0.0/16', '::1']],
  ])('read TRUST_PROXY=%s', (TRUST_PROXY, proxies) => {
    expect(readSettings({ TRUST_PROXY }).proxies).toEqual(proxies);
  });

  it.each([
    ['PORT', '65536'],
    ['PORT', '80.5'],
    ['PORT', ' '],
    ['HOST', 'http://here'],
    ['SEARCH_THREADS', '0'],
    ['RATE_LIMIT', '-1'],
    ['RATE_LIMIT', '9'.repeat(400)],
    ['DATABASE_URL', 'mysql://user:secret@localhost/echoes'],
    ['TRUST_PROXY', 'nginx'],
    ['TLS_CERT', 'cert.pem'],
  ])('name a bad %s in one line, without its value', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} (?!.*secret)[^\\n]+\\.$`));
  });
});

describe('plain HTTP', () => {
  const check = (env) => () => requireEncryption(readSettings(env));

  it.each(['127.0.0.1', '127.8.0.1', '::1', '0:0:0:0:0:0:0:1', 'localhost'])('is served on %s', (HOST) => {
    expect(check({ HOST })).not.toThrow();
  });

  it.each(['0.0.0.0', '::', '0', '192.0.2.1', '2001:db8::1', '127.0.0.1.example', 'localhost.example'])(
    'is refused on %s, unless TLS or a proxy encrypts',
    (HOST) => {
      expect(check({ HOST })).toThrow(/not a loopback address/);
      expect(check({ HOST, TRUST_PROXY: 'false' })).toThrow(/not a loopback address/);
      expect(check({ HOST, TRUST_PROXY: 'true' })).not.toThrow();
      expect(check({ HOST, TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' })).not.toThrow();
    },
  );
});
