import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { Text } from 'react-native-svg';
import NativeSvgView from 'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule';
import { PALETTES } from '@/constants/palette';
import { shareTargets } from '@/src/features/export/shareTargets';
import { baseNameOf } from '@/src/features/export/files';
import { decodeGif, decodePng, loadRenderer, spellsInAmber, spotsOf } from '../../testing/pictures';
import { launchApp, press } from './support/app';
import { addressOf } from './support/echo';
import { files } from './support/memoryFiles';
import { previewedSvg, toDataURL } from './support/nativeDrawing';
import { ECHO_ADDRESS } from './support/workspaces';

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png' },
  ImageManipulator: { manipulate: (source) => require('./support/nativeDrawing').manipulate(source) },
}));

beforeAll(() => loadRenderer(require.resolve));
beforeEach(() => NativeSvgView.toDataURL.mockImplementation(toDataURL));
afterEach(() => {
  jest.clearAllMocks();
  shareTargets.eraseCopies();
  expect([...files.keys()]).toEqual([]);
});

async function openExport() {
  await launchApp({ at: `${ECHO_ADDRESS}&earlierOnly=true`, tier: 'premium' });
  await press('Export');
}

async function sharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  return { uri, mimeType, bytes: files.get(uri) };
}

it('check 11: the share sheet opens with a GIF that draws in, with the disclaimer on every frame', async () => {
  const shown = [];
  NativeSvgView.toDataURL.mockImplementation((...call) => {
    shown.push(screen.queryByLabelText('Making the file')?.props['aria-valuenow']);
    toDataURL(...call);
  });
  await openExport();
  await press('Animated GIF', 'radio');
  await press('Share');
  const { uri, mimeType, bytes } = await sharedFile();
  expect([uri, mimeType]).toEqual(['file:///cache/exports/echo-BTC-AAPL-2023-04-10.gif', 'image/gif']);
  expect([shown[8], shown[12]]).toEqual([50, 75]);

  const frames = decodeGif(bytes);
  expect(frames).toHaveLength(16);
  for (const frame of frames) expect(spellsInAmber(frame, 'Not financial advice')).toBe(true);
  expect(spellsInAmber(frames[0], 'Financial advice')).toBe(false);
  const [finished, ...drawing] = frames.map((frame) => spotsOf(frame, PALETTES.dark.echo).length);
  expect([...drawing, finished]).toEqual([...new Set([...drawing, finished])].sort((a, b) => a - b));
});

it('shares a PNG that names the symbols, dates, similarity and filters', async () => {
  await openExport();
  const words = within(previewedSvg())
    .UNSAFE_getAllByType(Text)
    .map(({ props }) => props.children);
  expect(words).toEqual(
    expect.arrayContaining([
      'BTC · 14 Jul – 22 Aug 2024',
      'AAPL · 2 Mar – 10 Apr 2023',
      '97.0%',
      'Filters: Earlier only',
      expect.stringMatching(/^AAPL moved .* at BTC’s size$/),
    ]),
  );
  await press('Share');
  const { mimeType, bytes } = await sharedFile();
  const picture = decodePng(bytes);
  expect([mimeType, picture.width, picture.height]).toEqual(['image/png', 1080, 1080]);
  expect(spellsInAmber(picture, 'Not financial advice')).toBe(true);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('adds to photos with write-only permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await openExport();
  await press('Save to photos');
  await screen.findByText('Saved to your photos');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(decodePng(files.get(Asset.create.mock.calls[0][0])).width).toBe(1080);
});

it('offers only the share sheet once photo permission is refused', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await openExport();
  await press('Save to photos');
  await screen.findByText('Echoes may not add to your photos');
  expect(screen.queryByRole('button', { name: 'Save to photos' })).toBeNull();
  await press('Share');
  await sharedFile();
  expect(Asset.create).not.toHaveBeenCalled();
});

it.each([
  ['never answers', () => undefined],
  ['answers with nothing', (_tag, _size, callback) => callback()],
])('reports a snapshot that %s, and works on the next try', async (_, snapshot) => {
  NativeSvgView.toDataURL.mockImplementationOnce(snapshot);
  await openExport();
  await press('Share');
  await screen.findByText('The export did not work', {}, { timeout: 15_000, interval: 1000 });
  await press('Share');
  await sharedFile();
  expect(screen.queryByText('The export did not work')).toBeNull();
});

it('shares nothing when the sheet is closed halfway', async () => {
  let answer;
  NativeSvgView.toDataURL.mockImplementationOnce((tag, size, callback) =>
    toDataURL(tag, size, (png) => (answer = () => callback(png))),
  );
  await openExport();
  await press('Animated GIF', 'radio');
  await press('Share');
  await waitFor(() => expect(answer).toBeDefined());
  await press('Close');
  answer();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(NativeSvgView.toDataURL).toHaveBeenCalledTimes(1);
  expect(shareAsync).not.toHaveBeenCalled();
});

it('sends a free user to the Paywall', async () => {
  await launchApp({ at: ECHO_ADDRESS });
  await press('Export, Premium');
  expect(await screen.findByText(/export.* part of Premium/i)).toBeOnTheScreen();
});

it('keeps a ticker’s punctuation out of the file’s path', () => {
  expect(baseNameOf(['echo', 'Cup and handle', '../BRK.B'], 0)).toBe(
    'echo-Cup_and_handle-___BRK_B-1970-01-01',
  );
});

describe('sharing Matches', () => {
  const at = addressOf('matches', { earlierOnly: true });

  it('gives a CSV with a row for each echo, the disclaimer, and the mark that Excel needs', async () => {
    await launchApp({ at, tier: 'premium' });
    await screen.findByText('8 echoes');
    await press('Share these echoes');
    await press('Share as CSV');
    const { uri, mimeType, bytes } = await sharedFile();
    expect([uri, mimeType]).toEqual(['file:///cache/exports/echoes-BTC-2024-08-22.csv', 'text/csv']);
    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    const [, ...rows] = Buffer.from(bytes).toString().trim().split('\n');
    expect(rows).toEqual(Array(8).fill(expect.stringMatching(/AAPL.*Not financial advice/)));
  });

  it('gives a free user the link, and the Paywall for the CSV', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launchApp({ at });
    await screen.findByText('8 echoes');
    await press('Share these echoes');
    await press('Share a link');
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/${at}`) });
    await press('Share as CSV, Premium');
    expect(await screen.findByText(/export.* part of Premium/i)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
