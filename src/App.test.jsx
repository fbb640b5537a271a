import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeDatabase } from '../dev/fakes/fakeDatabase';
import { buildDoneScan, buildScan } from '../tests/support/factories';
import { createTestServices, renderApp } from '../tests/support/renderApp';
import { App } from './App';

async function renderWithQueuedScan() {
  const scan = buildScan();
  const { outcome, band, findings, guidance, engineVersion } = buildDoneScan({ id: scan.id });
  const database = createFakeDatabase({
    analyseScan: async () => ({ outcome, band, findings, guidance, engineVersion }),
  });
  const { services } = await renderApp({
    records: { scans: [scan] },
    services: { createDatabase: () => database },
  });
  await services
    .createPhotoFiles()
    .writeBytes(scan.photos[0].localUri, Uint8Array.of(0xff, 0xd8, 0xff));
  return services;
}

test('the no-signal bar counts the waiting scans', async () => {
  await renderWithQueuedScan();
  expect(await screen.findByText('No signal · 1 scan waiting')).toBeOnTheScreen();
});

test('a toast opens the result of a queued scan that finishes', async () => {
  const { network } = await renderWithQueuedScan();
  await act(async () => network.setIsOnline(true));

  await screen.findByText('Result ready: Leaf blight');
  fireEvent.press(screen.getByRole('button', { name: 'View' }));

  expect(await screen.findByRole('heading', { name: 'Leaf blight' })).toBeOnTheScreen();
});

describe('after a render error', () => {
  const error = new Error('Render failed');
  let isBroken;
  let services;

  function BrokenComponent() {
    if (isBroken) throw error;
    return null;
  }

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    isBroken = true;
    services = createTestServices();
    render(
      <App services={services}>
        <BrokenComponent />
      </App>,
    );
    await screen.findByText('Something went wrong');
  });

  afterEach(() => console.error.mockRestore());

  test('the error is reported', () => {
    expect(services.crashReporter.captureError).toHaveBeenCalledWith(error);
  });

  test('"Try again" returns to the app', async () => {
    isBroken = false;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByRole('tab', { name: 'Farms' })).toBeOnTheScreen();
  });
});
