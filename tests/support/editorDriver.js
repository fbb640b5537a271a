import { act, screen, userEvent } from '@testing-library/react-native';
import { createEmitter } from '../../dev/fakes/createEmitter';
import { buildFarm } from './factories';
import { layOutMap } from './mapDriver';
import { renderApp } from './renderApp';
import { buildFix } from './testPlane';

export const FARM = buildFarm();
export const HECTARE_CORNERS = [
  [0, 0],
  [100, 0],
  [100, 100],
  [0, 100],
];

const GRANTED = { granted: true, canAskAgain: true, status: 'granted' };

/** Returns a permitted location service at the test plane's origin. `walkPath` emits 1 Hz fixes. */
export function createFakeLocation(overrides) {
  const watchers = createEmitter();
  let second = 0;
  return {
    getPermission: async () => GRANTED,
    requestPermission: async () => GRANTED,
    getLastKnownPosition: async () => buildFix([0, 0], 0),
    getCurrentPosition: async () => buildFix([0, 0], 0),
    watchPosition: async (listener) => watchers.subscribe(listener),
    async walkPath(path, accuracyM) {
      for (const point of path) {
        second += 1;
        await act(async () => watchers.emit(buildFix(point, second, accuracyM)));
      }
    },
    ...overrides,
  };
}

/** Opens the editor, by default on a new field of `FARM` with location permitted. */
export async function openEditor({ params = { farmId: FARM.id }, records, services } = {}) {
  const app = await renderApp({
    records: { farms: [FARM], ...records },
    services: { location: createFakeLocation(), ...services },
    route: ['FieldEditor', params],
  });
  await layOutMap('Field map');
  return { ...app, listFields: () => [...app.store.getState().fields.values()] };
}

export const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
export const selectOption = (name) => userEvent.press(screen.getByRole('radio', { name }));

/** Names the field, selects maize and presses Save. */
export async function submitField() {
  await userEvent.paste(screen.getByLabelText('Field name'), ' North maize ');
  await selectOption('Maize');
  await pressButton('Save field');
}
