// Each VERSION.json is every key that the version stored, byte for byte, after a visit on made-up prices.
// Never edit one: a new format needs a migration.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import SqliteStorage from 'expo-sqlite/kv-store';
import { currentInstallId } from '@/services/installId';
import { writeSecret } from '@/services/secrets';
import { emitAlertEvent } from '@/src/features/alerts/push';
import { listWorkspaces, readFindings } from '@/src/features/workspaces/workspaceStore';
import { launchApp, press } from '../support/app';
import { phone } from '../support/notifications';
import { echoOf } from '../support/workspaces';
import first from './0.1.0.json';
import second from './0.2.0.json';

const expectTexts = async (...texts) => {
  for (const text of texts) expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
};

/** Offline, so that whatever shows has come from storage. */
function launchAt(at) {
  onlineManager.setOnline(false);
  return launchApp({ at, firstLaunch: true });
}

describe.each([
  ['0.1.0', first],
  ['0.2.0', second],
])('what %s stored', (_, stored) => {
  const { 'echoes.installId': installId, 'echoes.cache': cache, ...asyncStorage } = stored;
  const record = (key) => JSON.parse(stored[key]);

  beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 0, 6, 12));
    writeSecret('echoes.installId', installId);
    SqliteStorage.setItemSync('echoes.cache', cache);
    await AsyncStorage.multiSet(Object.entries(asyncStorage));
  });

  it('keeps the identity, the subscription, the theme and the accepted disclaimer', async () => {
    await launchAt('app/settings');
    expect(currentInstallId()).toBe(installId);
    await expectTexts(/^Active until \d Jan 2028/);
    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
    expect(screen.queryByText('I understand')).toBeNull();
  });

  it('keeps the recent symbols and the cached chart', async () => {
    await launchAt('');
    await press(/MADEUP/);
    await expectTexts(/^Prices through 16 May 2015/, '40 candles');
  });

  it('keeps the cached search', async () => {
    const { window } = (await listWorkspaces()).workspaces.find(({ name }) => name === 'Still pending');
    await launchAt(echoOf(window));
    await expectTexts('Echo 1 of 2');
  });

  it('keeps every field of every workspace', async () => {
    const { workspaces, unreadableIds } = await listWorkspaces();
    expect([workspaces.length, unreadableIds]).toEqual([2, []]);
    for (const workspace of workspaces) {
      expect(workspace).toMatchObject(record(`echoes.workspace.${workspace.id}`).value);
      expect(await readFindings(workspace.id)).toMatchObject(record(`echoes.findings.${workspace.id}`).value);
    }
    await launchAt('app/saved');
    await expectTexts('Still pending', /^Pending · 0 of 20/, 'Played out ▲ 1.4%');
    await press(/^Has played out/);
    await expectTexts(/^Echo 2 of/, 'What MADEUP really did next');
  });

  it('keeps the alerts and their events, and shows no event again', async () => {
    phone.permission = 'granted';
    await launchAt('app/alerts');
    await expectTexts(
      'Projection · bullish, strength 60+',
      'Outcome · 10 candles after 6 May 2015',
      'Paused',
    );
    await expectTexts('MADEUP 1d: bullish pattern', 'MADEUP 1d played out: ▲ 1.4%');
    for (const event of record('echoes.alerts').state.events) await emitAlertEvent(event);
    expect(phone.shown).toEqual([]);
  });

  it("keeps the day's count of shape searches, and the last results", async () => {
    await AsyncStorage.removeItem('echoes.billing');
    await launchAt('app/shapes');
    await expectTexts('0 free searches left today');
    await press('Last results');
    await expectTexts('1 episode in history');
  });
});
