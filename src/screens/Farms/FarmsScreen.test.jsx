import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../tests/support/editorDriver';
import { buildDoneScan, buildFarm, buildField, buildNote } from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const clock = { now: () => new Date(2027, 0, 10, 12).getTime() };
const farm = buildFarm({ region: 'Ejura' });
const field = buildField({ farmId: farm.id });
const records = {
  farms: [farm],
  fields: [field],
  scans: [buildDoneScan({ fieldId: field.id, capturedAt: clock.now() })],
  notes: [buildNote({ fieldId: field.id, dueOn: '2027-01-09' })],
};

describe('the list', () => {
  test('offers a scan without a farm', async () => {
    await renderApp();
    await pressButton('Scan a crop');
    expect(navigationRef.getCurrentRoute().name).toBe('Scan');
  });

  test('shows the field count, the last scan and the overdue notes', async () => {
    await renderApp({ records, services: { clock } });
    expect(screen.getByText('1 field · last scan today')).toBeOnTheScreen();
    expect(screen.getByText('1 overdue')).toBeOnTheScreen();
  });

  test('totals the area in acres when every mapped farm uses them', async () => {
    await renderApp({ records: { farms: [{ ...farm, unit: 'acre' }], fields: [field] } });
    expect(screen.getByText('1 farm · 2.44 acres')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  async function submitFarm(name) {
    await userEvent.paste(screen.getByLabelText('Farm name'), name);
    await pressButton('Save farm');
  }

  test('saves a trimmed name in any script', async () => {
    const { store } = await renderApp({ route: ['FarmForm'] });
    await submitFarm('  የእኔ እርሻ ');
    await screen.findByText('Farm saved');
    expect([...store.getState().farms.values()]).toMatchObject([{ name: 'የእኔ እርሻ', region: null }]);
  });

  test.each([
    ['a blank name', '   ', 'Give your farm a name.'],
    ['a name of 61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses %s', async (_, name, expectedMessage) => {
    await renderApp({ route: ['FarmForm'] });
    await submitFarm(name);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the input when the phone is full', async () => {
    const { services } = await renderApp({ route: ['FarmForm'] });
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await submitFarm('River plot');
    await screen.findByText(/your phone is full/);
    expect(screen.getByLabelText('Farm name')).toHaveDisplayValue('River plot');
  });

  test('asks before discarding typed text', async () => {
    await renderApp({ route: ['FarmForm'] });
    await userEvent.paste(screen.getByLabelText('Farm name'), 'River plot');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('changes the unit of an existing farm', async () => {
    const { store } = await renderApp({ records, route: ['FarmForm', { farmId: farm.id }] });
    await userEvent.press(screen.getByRole('radio', { name: 'Acres' }));
    await pressButton('Save farm');
    await screen.findByText('Farm saved');
    expect([...store.getState().farms.values()]).toMatchObject([{ region: 'Ejura', unit: 'acre' }]);
  });

  test('counts what a deletion removes', async () => {
    await renderApp({ records, route: ['FarmForm', { farmId: farm.id }] });
    await pressButton('Delete farm');
    expect(screen.getByText(/deletes 1 field, 1 scan and 1 note\./)).toBeOnTheScreen();
  });

  test('a farm opened after a deletion stays open across a change of tab', async () => {
    await renderApp({ records: { farms: [farm, buildFarm({ name: 'River plot' })] } });
    for (const name of [/Hilltop farm/, 'Edit farm', 'Delete farm', 'Delete', /River plot/]) {
      await pressButton(name);
    }
    await userEvent.press(screen.getByRole('tab', { name: 'Notes' }));
    await userEvent.press(screen.getByRole('tab', { name: 'Farms' }));
    expect(navigationRef.getCurrentRoute().name).toBe('FarmDetail');
  });

  test('says so when the farm is deleted elsewhere', async () => {
    const { store } = await renderApp({ records, route: ['FarmForm', { farmId: farm.id }] });
    await act(() => store.actions.deleteFarm(farm.id));
    expect(screen.getByText('This farm was deleted')).toBeOnTheScreen();
  });
});
