import { act, screen, userEvent } from '@testing-library/react-native';
import { buildDoneScan, buildFarm, buildField, buildNote } from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const clock = { now: () => new Date(2027, 0, 10, 12).getTime() };
const note = buildNote({ id: 'note-1', fieldId: 'north', dueOn: '2027-01-18', lat: 7, lng: -1 });
const records = {
  farms: [buildFarm({ id: 'farm-1' })],
  fields: [buildField({ id: 'north' }), buildField({ id: 'south', name: 'South maize' })],
  scans: [buildDoneScan({ id: 'scan-1', fieldId: 'south' })],
};

async function renderForm(params, services) {
  const notes = params?.noteId ? [note] : [];
  const app = await renderApp({
    records: { ...records, notes },
    services: { clock, ...services },
    route: ['NoteForm', params],
  });
  return { ...app, listNotes: () => [...app.store.getState().notes.values()] };
}

function buildLocation(overrides) {
  return {
    requestPermission: async () => ({ granted: true }),
    getPermission: async () => ({ granted: true }),
    getCurrentPosition: async () => ({ lat: 7.3812, lng: -1.3567 }),
    ...overrides,
  };
}

const getTextInput = () => screen.getByLabelText('Your note');
const enterText = (text) => userEvent.paste(getTextInput(), text);
const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));

async function saveText(text) {
  await enterText(text);
  await press('Save note');
}

describe('saving', () => {
  test('saves the trimmed text in the chosen field, and closes', async () => {
    const { listNotes } = await renderForm();
    await press('Field, Choose a field');
    await press(/South maize/, 'radio');
    await saveText('  Spots by the stream\n');
    expect(listNotes()).toMatchObject([{ text: 'Spots by the stream', fieldId: 'south' }]);
    expect(navigationRef.getCurrentRoute().name).not.toBe('NoteForm');
  });

  test("prefills the scan, the scan's field and the due date", async () => {
    const { listNotes } = await renderForm({ scanId: 'scan-1', dueOn: '2027-01-15' });
    await saveText('Look again');
    expect(listNotes()).toMatchObject([
      { scanId: 'scan-1', fieldId: 'south', dueOn: '2027-01-15' },
    ]);
  });

  test('takes the field of a scan that the user links', async () => {
    const { listNotes } = await renderForm();
    await press(/^Linked scan/);
    await press(/Leaf blight/, 'radio');
    await saveText('Look again');
    expect(listNotes()).toMatchObject([{ scanId: 'scan-1', fieldId: 'south' }]);
  });

  test('sets the due date from a quick choice', async () => {
    const { listNotes } = await renderForm({ fieldId: 'north' });
    await press('In a week', 'radio');
    await saveText('Look again');
    expect(listNotes()).toMatchObject([{ dueOn: '2027-01-17' }]);
  });

  test('keeps the typed text while a field is created', async () => {
    const { listNotes } = await renderForm();
    await enterText('Look again');
    await act(async () => navigationRef.setParams({ createdFieldId: 'north' }));
    await press('Save note');
    expect(listNotes()).toMatchObject([{ text: 'Look again', fieldId: 'north' }]);
  });

  test('keeps the input when the phone is full', async () => {
    const { services } = await renderForm({ fieldId: 'north' });
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await saveText('Look again');
    expect(screen.getByText(/your phone is full/)).toBeOnTheScreen();
    expect(getTextInput()).toHaveDisplayValue('Look again');
    expect(screen.getByRole('button', { name: 'Save note' })).toBeEnabled();
  });

  test('asks before discarding typed text', async () => {
    await renderForm();
    await enterText('Look again');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('refuses text of spaces only', async () => {
    await renderForm({ fieldId: 'north' });
    await saveText('  \n');
    expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();
  });

  test('refuses a note without a field', async () => {
    await renderForm();
    await saveText('Look again');
    expect(screen.getByText('Choose the field that this note is about.')).toBeOnTheScreen();
  });

  test('asks for another field after its field is deleted', async () => {
    const { store } = await renderForm({ fieldId: 'north' });
    await act(() => store.actions.deleteField('north'));
    await saveText('Look again');
    expect(screen.getByText('Choose the field that this note is about.')).toBeOnTheScreen();
  });

  test('accepts 2,000 characters', async () => {
    const { listNotes } = await renderForm({ fieldId: 'north' });
    await saveText('é'.repeat(2000));
    expect(listNotes()[0].text).toHaveLength(2000);
  });

  test('shows an error for pasted text over the limit, and keeps all of it', async () => {
    await renderForm({ fieldId: 'north' });
    await enterText('a'.repeat(2001));
    expect(screen.getByText(/Too long/)).toBeOnTheScreen();
    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  });

  test('counts an emoji as two characters', async () => {
    const { listNotes } = await renderForm({ fieldId: 'north' });
    await saveText('🌽'.repeat(1001));
    expect(screen.getByText('2,002 / 2,000')).toBeOnTheScreen();
    expect(listNotes()).toEqual([]);
  });
});

describe('editing', () => {
  test('changes only what the user edits', async () => {
    const { listNotes } = await renderForm({ noteId: 'note-1' });
    await saveText('Edited');
    expect(listNotes()).toEqual([{ ...note, text: 'Edited', updatedAt: clock.now() }]);
  });

  test('removes the location', async () => {
    const { listNotes } = await renderForm({ noteId: 'note-1' });
    await press('Remove location');
    await press('Save note');
    expect(listNotes()).toMatchObject([{ lat: null, lng: null }]);
  });

  test('deletes the note after confirmation', async () => {
    const { listNotes } = await renderForm({ noteId: 'note-1' });
    await press('Delete note');
    await press('Delete');
    expect(listNotes()).toEqual([]);
  });

  test('saves the text as a new note when the note is deleted meanwhile', async () => {
    const { store, listNotes } = await renderForm({ noteId: 'note-1' });
    await act(() => store.actions.deleteNote('note-1'));
    expect(screen.getByText(/This note has been deleted/)).toBeOnTheScreen();
    await saveText('Edited');
    expect(listNotes()).toMatchObject([{ text: 'Edited' }]);
  });
});

describe('location', () => {
  test('saves the GPS position on request', async () => {
    const { listNotes } = await renderForm({ fieldId: 'north' }, { location: buildLocation() });
    await press('Add my location');
    await saveText('Look again');
    expect(listNotes()).toMatchObject([{ lat: 7.3812, lng: -1.3567 }]);
  });

  test("offers the phone's settings when the permission is denied", async () => {
    const { services } = await renderForm();
    await press('Add my location');
    await press('Open Settings');
    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });

  test('takes the position when the user comes back with the permission', async () => {
    const location = buildLocation({ requestPermission: async () => ({ granted: false }) });
    const { services } = await renderForm({}, { location });
    await press('Add my location');
    await act(async () => services.appState.setIsActive(true));
    expect(screen.getByText('7.38120° · -1.35670°')).toBeOnTheScreen();
  });

  test('says so when there is no position', async () => {
    const getCurrentPosition = () => Promise.reject(new Error('Location services are disabled'));
    await renderForm({}, { location: buildLocation({ getCurrentPosition }) });
    await press('Add my location');
    expect(screen.getByText(/Your location was not found/)).toBeOnTheScreen();
  });
});
