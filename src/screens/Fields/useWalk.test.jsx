import { act, screen } from '@testing-library/react-native';
import {
  createFakeLocation,
  HECTARE_CORNERS,
  openEditor,
  pressButton,
  selectOption,
  submitField,
} from '../../../tests/support/editorDriver';
import { tapCorners } from '../../../tests/support/mapDriver';
import { interpolatePath } from '../../../tests/support/testPlane';

const FIRST_EDGE = interpolatePath(
  [
    [0, 0],
    [30, 0],
  ],
  10,
);

/** Opens the editor, stands at the first corner until the GPS settles, and starts recording. */
async function startWalk() {
  const app = await openEditor();
  await selectOption('Walk boundary');
  await app.services.location.walkPath(Array(8).fill([0, 0]));
  await pressButton('Start walking');
  return { ...app, walkPath: app.services.location.walkPath };
}

test('saves a walk that overshoots its start', async () => {
  const { walkPath, listFields } = await startWalk();
  await walkPath(interpolatePath([...HECTARE_CORNERS, [0, 0], [30, 2]], 10));
  await pressButton('Finish');
  await submitField();
  await screen.findByText('Field saved');
  expect(listFields()[0].areaM2).toBeCloseTo(10_000, -1);
});

test.each([
  [4, 'GPS is good · 4 m'],
  [14, 'GPS is fair · 14 m'],
  [60, /too weak to record/],
])('puts an accuracy of %d m into words', async (accuracyM, expectedText) => {
  const { walkPath } = await startWalk();
  await walkPath([[0, 0]], accuracyM);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('keeps the screen awake until the walk is paused', async () => {
  const { services } = await startWalk();
  expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(services.keepAwake.deactivate).not.toHaveBeenCalled();
  await pressButton('Pause');
  expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test('records nothing between pause and resume', async () => {
  const { walkPath } = await startWalk();
  await walkPath(FIRST_EDGE);
  await pressButton('Pause');
  await walkPath([
    [30, 0],
    [40, 0],
  ]);
  await pressButton('Resume');
  await walkPath([[50, 0]]);
  expect(screen.getByText('4 points')).toBeOnTheScreen();
});

test('pauses visibly when the app leaves the foreground', async () => {
  const { services, walkPath } = await startWalk();
  await walkPath(FIRST_EDGE);
  await act(async () => services.appState.setIsActive(false));
  await act(async () => services.appState.setIsActive(true));
  await walkPath([[30, 0]]);
  expect(screen.getByText(/Paused because you left Leafscout/)).toBeOnTheScreen();
  expect(screen.getByText('3 points')).toBeOnTheScreen();
});

test('undo removes the last point and pauses', async () => {
  const { walkPath } = await startWalk();
  await walkPath(FIRST_EDGE);
  await pressButton('Undo last step');
  await walkPath([[20, 0]]);
  expect(screen.getByText('2 points')).toBeOnTheScreen();
});

test('ignores a tap while recording', async () => {
  const { walkPath } = await startWalk();
  await walkPath(FIRST_EDGE);
  await tapCorners([[0, 100]]);
  expect(screen.getByText('3 points')).toBeOnTheScreen();
});

test('adds a tapped corner while paused', async () => {
  const { walkPath } = await startWalk();
  await walkPath(FIRST_EDGE);
  await pressButton('Pause');
  await tapCorners([[0, 100]]);
  expect(screen.getByText('0.10 ha')).toBeOnTheScreen();
});

test('stops the watcher when the user goes back to tapping', async () => {
  const stopWatching = jest.fn();
  await openEditor({
    services: { location: createFakeLocation({ watchPosition: async () => stopWatching }) },
  });
  await selectOption('Walk boundary');
  await selectOption('Tap corners');
  expect(stopWatching).toHaveBeenCalledTimes(1);
});

test('goes back to tapping when location is off', async () => {
  const watchPosition = () => Promise.reject(new Error('Disabled'));
  await openEditor({ services: { location: createFakeLocation({ watchPosition }) } });
  await selectOption('Walk boundary');
  expect(screen.getByText(/Turn on location/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Tap corners' })).toBeChecked();
});
