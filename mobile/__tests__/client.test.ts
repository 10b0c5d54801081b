import { Platform } from 'react-native';
import { z } from 'zod';
import { isPrivateInTransit } from '@/services/api/address';
import { callServer, transport } from '@/services/api/client';
import { fetchRecord } from '@/services/api/search';

jest.mock('@/services/api/address', () => ({
  ...jest.requireActual('@/services/api/address'),
  API_URL: 'http://echoes.example',
}));

afterEach(() => jest.restoreAllMocks());

it('trusts plain HTTP only on loopback, and never on Android', () => {
  const trusted = [
    'https://echoes.example',
    'http://localhost:8787',
    'http://127.0.0.1',
    'http://[::1]:8787',
  ];
  const untrusted = ['http://echoes.example', 'http://127.0.0.1.example', 'http://localhost@echoes.example'];
  expect([...trusted, ...untrusted].filter(isPrivateInTransit)).toEqual(
    Platform.OS === 'android' ? ['https://echoes.example'] : trusted,
  );
});

it('sends nothing over plain HTTP from a release build', async () => {
  const send = jest.fn(async () => ({ data: 'answer' }));
  transport.defaults.adapter = send;
  await expect(callServer({ url: '/symbols' }, z.string())).resolves.toBe('answer');
  jest.replaceProperty(globalThis, '__DEV__', false);
  await expect(callServer({ url: '/symbols' }, z.string())).rejects.toMatchObject({
    code: 'insecure_address',
  });
  expect(send).toHaveBeenCalledTimes(1);
});

it.each([
  ['fails', '{"error":{"code":"busy","message":""}}\n', 'busy'],
  ['is cut short', '{"trials":[{"start', 'unreachable'],
])('reports the progress of a track record, and then that it %s', async (_, ending, code) => {
  const start = '{"done":1,"total":9}\n{"done":2,"total":9}\n';
  transport.defaults.adapter = async ({ onDownloadProgress }) => {
    for (const responseText of [start, start + ending])
      onDownloadProgress({ event: { target: { responseText } } });
    return { status: 200, data: start + ending };
  };
  const onProgress = jest.fn();
  await expect(fetchRecord({ symbolId: 'stock:AAPL' }, onProgress)).rejects.toMatchObject({ code });
  expect(onProgress.mock.calls).toEqual([[{ done: 2, total: 9 }]]);
});
