import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { buildFarm, buildScan } from '../../../tests/support/factories';
import { parseCsv } from '../../../tests/support/parseCsv';
import { renderApp } from '../../../tests/support/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { Failure } from '../../utils/failures';

const clock = { now: () => new Date(2027, 0, 10, 9, 40).getTime() };

const buildFailedScan = () => buildScan({ status: 'failed', failureReason: 'invalid_image' });
const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));

function renderSettings(records, services) {
  return renderApp({ records, services: { clock, ...services }, route: ['Settings'] });
}

async function renderOnlineSettings() {
  const app = await renderSettings({}, { network: createFakeNetwork(true) });
  await screen.findByText('Everything is backed up');
  return app;
}

test("shows the account's name and e-mail", async () => {
  await renderSettings();
  expect(screen.getByText('Test Farmer')).toBeOnTheScreen();
  expect(screen.getByText('farmer@example.com')).toBeOnTheScreen();
});

test('switches the language', async () => {
  await renderSettings();
  await press('Français', 'radio');
  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

test('says that the guidance is model-written and unreviewed', async () => {
  await renderSettings();
  await press('About and credits');
  expect(screen.getByText(/written by an AI model. No agronomist/)).toBeOnTheScreen();
});

describe('sync', () => {
  test('shows the time of the last sync', async () => {
    await renderOnlineSettings();
    expect(screen.getByLabelText('Last sync, Today 9:40')).toBeOnTheScreen();
  });

  test('counts the scans and changes that wait for upload', async () => {
    const { store } = await renderSettings({ scans: [buildScan(), buildFailedScan()] });
    await act(() => store.actions.saveFarm({ name: 'River plot', unit: 'ha' }));
    expect(screen.getByLabelText('Waiting to upload, 2')).toBeOnTheScreen();
  });

  test("opens a failed scan from its failure's reason", async () => {
    const scan = buildFailedScan();
    await renderSettings({ scans: [scan] });
    await press(/A photo could not be read/);
    expect(navigationRef.getCurrentRoute().params).toEqual({ scanId: scan.id });
  });

  test('"Sync now" queues failed items again', async () => {
    const scan = buildFailedScan();
    const { store } = await renderSettings({ scans: [scan] });
    await press('Sync now');
    expect(store.getState().scans.get(scan.id).status).toBe('queued');
  });

  test('"Sync now" says when there is no signal', async () => {
    await renderSettings();
    await press('Sync now');
    expect(await screen.findByText(/will sync by itself/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  const farms = [buildFarm(), buildFarm({ id: 'river', name: 'River plot' })];

  test('shares a table without its deleted records', async () => {
    const shareCsv = jest.fn(async () => {});
    const { store } = await renderSettings({ farms }, { sharing: { shareCsv } });
    await act(() => store.actions.deleteFarm('river'));
    await press('Export your records');
    await press(/1 row/);
    await waitFor(() => expect(shareCsv).toHaveBeenCalledTimes(1));

    const [{ name, text }] = shareCsv.mock.lastCall;
    expect(name).toBe('leafscout-farms-2027-01-10.csv');
    expect(parseCsv(text)).toMatchObject([{ farm_name: 'Hilltop farm' }]);
  });

  test('disables an empty table', async () => {
    await renderSettings({ farms });
    await press('Export your records');
    expect(screen.getByRole('button', { name: /Scans and results/ })).toBeDisabled();
  });

  test('says when the file cannot be written', async () => {
    const shareCsv = () => Promise.reject(new Failure('storage_full', 'ENOSPC'));
    await renderSettings({ farms }, { sharing: { shareCsv } });
    await press('Export your records');
    await press(/2 rows/);
    expect(await screen.findByText(/your phone is full/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('says what is pending, and that it stays on this phone', async () => {
    await renderSettings({ scans: [buildScan(), buildScan(), buildFailedScan()] });
    await press('Sign out');
    expect(screen.getByText(/stays on this phone/)).toHaveTextContent(
      /2 scans waiting for a result • 1 item that did not go through/,
    );
  });

  test('returns to the sign-in screen after confirmation', async () => {
    await renderSettings();
    await press('Sign out');
    await press('Sign out');
    expect(await screen.findByRole('button', { name: /Google/ })).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('says that it needs signal', async () => {
    await renderSettings();
    await press('Delete account');
    expect(screen.getByText(/Deleting your account needs signal/)).toBeOnTheScreen();
  });

  test('offers the export instead of deleting', async () => {
    const { services } = await renderOnlineSettings();
    const deleteAccount = jest.spyOn(services.auth, 'deleteAccount');
    await press('Delete account');
    await press('Export my records first');
    expect(screen.getByText('Scans and results')).toBeOnTheScreen();
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  test('shows progress until the server answers', async () => {
    const { services } = await renderOnlineSettings();
    jest.spyOn(services.auth, 'deleteAccount').mockReturnValue(new Promise(() => {}));
    await press('Delete account');
    await press('Delete everything');
    expect(screen.getByText('Deleting your account')).toBeOnTheScreen();
  });

  test('returns to Settings with the reason when it fails', async () => {
    const { services } = await renderOnlineSettings();
    jest.spyOn(services.auth, 'deleteAccount').mockRejectedValue(new Failure('timeout', 'Slow'));
    await press('Delete account');
    await press('Delete everything');
    expect(screen.getByText(/The signal is too weak/)).toBeOnTheScreen();
    expect(screen.queryByText('Deleting your account')).not.toBeOnTheScreen();
  });
});
