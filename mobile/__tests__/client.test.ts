import { Platform } from 'react-native';
import { z } from 'zod';
import { isPrivateInTransit } from '@/services/api/address';
import { callServer, transport } from '@/services/api/client';

jest.mock('@/services/api/address', () => ({
  ...jest.requireActual('@/services/api/address'),
  API_URL: 'http://echoes.example',
}));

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
