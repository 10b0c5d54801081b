import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStoredState, eraseStoredState, loadStoredState } from '@/services/storedState';

const counter = createStoredState('counter', {
  version: 3,
  schema: z.object({ count: z.number() }),
  migrations: { 1: ({ total }) => total, 2: ({ state }) => ({ count: state }) },
  initial: { count: 0 },
});
const note = createStoredState('note', {
  version: 1,
  schema: z.object({ text: z.string() }),
  initial: { text: '' },
});

afterEach(eraseStoredState);

it('migrates each store through its own versions, and leaves the others as they are', async () => {
  await AsyncStorage.setItem('echoes.counter', '{"version":1,"total":7}');
  await AsyncStorage.setItem('echoes.note', '{"version":1,"state":{"text":"kept"}}');
  await loadStoredState();
  expect([counter.getState(), note.getState()]).toEqual([{ count: 7 }, { text: 'kept' }]);
  await counter.setState({ count: 8 });
  expect(await AsyncStorage.getItem('echoes.counter')).toBe('{"version":3,"state":{"count":8}}');
});

it.each([
  ['cut short', '{"version":3,"sta'],
  ['of the wrong shape', '{"version":3,"state":{"count":"seven"}}'],
  ['from a later release', '{"version":4,"state":{"count":7}}'],
])('sets aside a record that is %s, until the user deletes their data', async (_, record) => {
  await AsyncStorage.setItem('echoes.counter', record);
  await loadStoredState();
  expect(counter.getState()).toEqual({ count: 0 });
  await counter.setState({ count: 1 });
  expect(await AsyncStorage.getItem('echoes.counter.unreadable')).toBe(record);
  await eraseStoredState();
  expect(await AsyncStorage.getItem('echoes.counter.unreadable')).toBeNull();
});
