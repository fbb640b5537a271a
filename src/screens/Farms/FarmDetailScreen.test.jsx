import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { pressButton } from '../../../tests/support/editorDriver';
import { buildDoneScan, buildFarm, buildField, buildNote } from '../../../tests/support/factories';
import { getMapProps, layOutMap, tapCorners } from '../../../tests/support/mapDriver';
import { renderApp } from '../../../tests/support/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { Failure } from '../../utils/failures';

const CREDIT = 'Weather data by Open-Meteo.com';
const clock = { now: () => new Date(2027, 0, 10, 12).getTime() };
const farm = buildFarm();
const field = buildField({ farmId: farm.id, plantedOn: '2026-11-19' });
const scan = buildDoneScan({ fieldId: field.id, lat: 7.3804, lng: -1.3595 });

async function openFarm({ services, ...records } = {}) {
  const app = await renderApp({
    records: { farms: [farm], fields: [field], ...records },
    services: { clock, ...services },
  });
  await pressButton(/Hilltop farm/);
  return app;
}

describe('the fields', () => {
  test.each([
    [{}, 'Maize · 0.99 ha · planted 52 days ago'],
    [{ plantedOn: '2027-01-10' }, 'Maize · 0.99 ha · planted today'],
    [{ plantedOn: '2027-02-01' }, 'Maize · 0.99 ha · planting on 1 Feb'],
    [{ plantedOn: null, areaM2: 36 }, 'Maize · 0.00 ha (36 m²)'],
  ])('describes a field with %j as "%s"', async (changes, expectedText) => {
    await openFarm({ fields: [{ ...field, ...changes }] });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the latest result', async () => {
    await openFarm({ scans: [scan] });
    expect(screen.getByRole('button', { name: /North maize/ })).toHaveTextContent(/Problem found/);
  });

  test('pins a scan where it was taken', async () => {
    await openFarm({ scans: [scan] });
    await layOutMap('Map of the fields');
    expect(getMapProps().markers).toContainEqual(
      expect.objectContaining({ id: scan.id, position: [-1.3595, 7.3804] }),
    );
  });

  test('a tap inside an outline opens the actions of that field', async () => {
    await openFarm();
    await layOutMap('Map of the fields');
    await tapCorners([[50, 50]]);
    expect(screen.getByRole('button', { name: 'Scan this field' })).toBeOnTheScreen();
  });

  test.each([
    ['Scan this field', 'Scan'],
    [/History/, 'History'],
    [/Add note/, 'NoteForm'],
  ])('%s opens %s with the field selected', async (label, expectedRoute) => {
    await openFarm({ scans: [scan] });
    await pressButton(/North maize/);
    await pressButton(label);
    expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
    expect(screen.getByRole('button', { name: /^Field, North maize/ })).toBeOnTheScreen();
  });
});

describe('deleting a field', () => {
  async function requestDeletion() {
    const app = await openFarm({ scans: [scan], notes: [buildNote({ fieldId: field.id })] });
    await pressButton(/North maize/);
    await pressButton(/Delete field/);
    return app;
  }

  test('counts its scans and notes', async () => {
    await requestDeletion();
    expect(screen.getByText(/deletes 1 scan and 1 note\./)).toBeOnTheScreen();
  });

  test('removes it after the confirmation', async () => {
    await requestDeletion();
    await pressButton('Delete');
    expect(await screen.findByText('Map your first field')).toBeOnTheScreen();
  });

  test('offers to change the crop instead, which keeps the scans', async () => {
    const { store } = await requestDeletion();
    await pressButton('Change the crop instead');
    await userEvent.press(screen.getByRole('radio', { name: 'Cassava' }));
    await pressButton('Save field');
    await screen.findByText('Field saved');
    expect(store.getState().fields.get(field.id).crop).toBe('cassava');
    expect(store.getState().scans.has(scan.id)).toBe(true);
  });
});

describe('the weather strip', () => {
  test('shows three days', async () => {
    await openFarm({ services: { network: createFakeNetwork(true) } });
    expect(await screen.findAllByLabelText(/, high \d+°/)).toHaveLength(3);
  });

  test("asks for the farm's centre", async () => {
    const weather = { fetchForecast: jest.fn(async () => []) };
    await openFarm({ services: { network: createFakeNetwork(true), weather } });
    expect(weather.fetchForecast).toHaveBeenCalledWith({
      lat: expect.closeTo(7.38045, 5),
      lng: expect.closeTo(-1.35955, 5),
    });
  });

  test('links to the provider', async () => {
    const { services } = await openFarm({ services: { network: createFakeNetwork(true) } });
    await userEvent.press(await screen.findByRole('link', { name: CREDIT }));
    expect(services.links.openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });

  test('disappears when the phone goes offline', async () => {
    const network = createFakeNetwork(true);
    await openFarm({ services: { network } });
    await screen.findByText(CREDIT);
    await act(async () => network.setIsOnline(false));
    expect(screen.queryByText(CREDIT)).toBeNull();
  });

  test('is hidden after a failure', async () => {
    const weather = { fetchForecast: jest.fn().mockRejectedValue(new Failure('timeout', 'Test')) };
    await openFarm({ services: { network: createFakeNetwork(true), weather } });
    expect(weather.fetchForecast).toHaveBeenCalled();
    expect(screen.queryByText(/weather/i)).toBeNull();
  });

  test('is not requested for a farm without fields', async () => {
    const weather = { fetchForecast: jest.fn() };
    await openFarm({ fields: [], services: { network: createFakeNetwork(true), weather } });
    expect(weather.fetchForecast).not.toHaveBeenCalled();
  });
});
