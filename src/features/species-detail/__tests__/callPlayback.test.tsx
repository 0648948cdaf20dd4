import Slider from '@react-native-community/slider';
import { StackActions } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderSpeciesDetail } from './renderSpeciesDetail';
import { FakeDevice } from '../../../../test/fakes';
import { performAction, pressControl } from '../../../../test/renderApp';

const BIRD_PARAMS = { speciesId: 'uguisu', listedSpeciesIds: ['uguisu', 'oruri'] };
const AUTOPLAY_OPTIONS = { preferences: { audioAutoplay: true } };

const listPlayingFiles = ({ audioPlayer }) =>
  audioPlayer.listPlayingUris().map((uri) => uri.split('/').at(-1));

test.each([
  ['going back', ({ navigation }) => navigation.goBack()],
  ['another screen on top', ({ navigation }) => navigation.navigate('SightingForm')],
  ['the background', ({ device }) => device.appLifecycle.setState('background')],
  [
    'a replaced pack',
    ({ device, services }) =>
      device.packServer.publishPack({ version: 2 }).then(services.contentPack.downloadPack),
  ],
  ['a deleted pack', ({ services }) => services.contentPack.deletePack()],
])(
  '%s stops and releases the call, and autoplay does not restart it',
  async (_name, leaveScreen) => {
    const app = await renderSpeciesDetail(BIRD_PARAMS, AUTOPLAY_OPTIONS);
    expect(listPlayingFiles(app.device)).toEqual(['uguisu-song.wav']);
    await performAction(() => leaveScreen(app));
    expect(app.device.audioPlayer.sounds[0].isReleased).toBe(true);
    await performAction(() => app.device.appLifecycle.setState('active'));
    expect(listPlayingFiles(app.device)).toEqual([]);
  },
);

test('autoplay starts each bird that is opened, but not one that is returned to', async () => {
  const { device, navigation } = await renderSpeciesDetail(BIRD_PARAMS, AUTOPLAY_OPTIONS);
  await pressControl(/^Next: /);
  expect(listPlayingFiles(device)).toEqual(['oruri-song.wav']);
  expect(screen.getByText(/disturb wild birds/)).toBeOnTheScreen();

  await performAction(() =>
    navigation.dispatch(StackActions.push('SpeciesDetail', { speciesId: 'yamagara' })),
  );
  expect(listPlayingFiles(device)).toEqual(['yamagara-song.wav']);
  await performAction(() => navigation.goBack());
  expect(listPlayingFiles(device)).toEqual([]);
  await pressControl('Play Song');
  expect(listPlayingFiles(device)).toEqual(['oruri-song.wav']);
});

test('in silent mode the button stays on Play, and the hint replaces the field manners', async () => {
  const { device } = await renderSpeciesDetail(BIRD_PARAMS);
  device.audioPlayer.isSilentModeOn = true;
  expect(screen.getByText(/disturb wild birds/)).toBeOnTheScreen();
  await pressControl('Play Song');
  await performAction(() => device.clock.advanceTime(1000));

  expect(screen.getByLabelText('Play Song')).toBeOnTheScreen();
  expect(screen.getByText('Silent mode')).toBeOnTheScreen();
  expect(screen.getByText(/Silent mode mutes calls/)).toBeOnTheScreen();
  expect(screen.queryByText(/disturb wild birds/)).toBeNull();
});

test('a corrupt clip shows a message, and the other clip plays', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const device = new FakeDevice();
  device.audioPlayer.corruptUriPattern = /uguisu-song/;
  await renderSpeciesDetail(BIRD_PARAMS, { device });
  await pressControl(/^Play Contact call/);

  expect(screen.getByLabelText(/^Play Song, /)).toHaveTextContent(/could not be played/);
  expect(listPlayingFiles(device)).toEqual(['uguisu-call.wav']);
  warnSpy.mockRestore();
});

test('the progress bar seeks when a drag ends, and at once for a screen reader', async () => {
  const { device } = await renderSpeciesDetail(BIRD_PARAMS);
  const [sound] = device.audioPlayer.sounds;
  const emitSliderEvent = (name, fraction) =>
    performAction(() => fireEvent(screen.UNSAFE_getByType(Slider), name, fraction));

  await emitSliderEvent('slidingStart', 0);
  await emitSliderEvent('valueChange', 0.4);
  expect(sound.status.positionSec).toBe(0);
  await emitSliderEvent('slidingComplete', 0.5);
  expect(screen.getByText('0:03 / 0:06')).toBeOnTheScreen();
  await emitSliderEvent('valueChange', 0.25);
  expect(sound.status.positionSec).toBe(1.5);
});

test('playback renders only the player, and a position update not even its clip list', async () => {
  const { device, pagerSpy } = await renderSpeciesDetail(BIRD_PARAMS);
  // A component that renders again passes a new props object to its host element.
  const getTextProps = (text) => screen.getByText(text).props;
  const pageTexts = ['Horornis diphone', 'About', 'March to August', 'Mark as seen'];
  const pageProps = pageTexts.map(getTextProps);
  pagerSpy.mockClear();

  await pressControl('Play Song');
  const [rowProps, headingProps] = ['Song', 'Calls'].map(getTextProps);
  await performAction(() => device.audioPlayer.sounds[0].emitStatus({ positionSec: 2.5 }));

  expect(screen.getByText('0:02 / 0:06')).toBeOnTheScreen();
  expect(getTextProps('Calls')).not.toBe(headingProps);
  expect(getTextProps('Song')).toBe(rowProps);
  pageTexts.forEach((text, index) => expect(getTextProps(text)).toBe(pageProps[index]));
  expect(pagerSpy).not.toHaveBeenCalled();
});
