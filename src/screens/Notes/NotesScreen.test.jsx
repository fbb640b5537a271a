import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildFarm, buildField, buildNote } from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { colors } from '../../constants/theme';

const NOON = new Date(2027, 0, 10, 12).getTime();
const SAVE_TIMEOUT_MS = 10_000;
const DAY_MS = 86_400_000;

function renderNotes(notes, clock = { now: () => NOON }) {
  const records = { farms: [buildFarm({ id: 'farm-1' })], fields: [buildField({ id: 'field-1' })] };
  return renderApp({ records: { ...records, notes }, services: { clock }, route: ['Notes'] });
}

const listHeadingsAndNotes = () =>
  screen.getAllByText(/^(Open|Done|Note \w)$/).map((text) => text.props.children);

async function toggleCheckbox() {
  await userEvent.press(screen.getByRole('checkbox'));
  await screen.findByRole('button', { name: 'Undo' }, { timeout: SAVE_TIMEOUT_MS });
}

afterEach(() => jest.useRealTimers());

test('says that there are no notes yet', async () => {
  await renderNotes([]);
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('lists open notes by due date, then done notes', async () => {
  await renderNotes([
    buildNote({ text: 'Note D', status: 'done', dueOn: '2027-01-01' }),
    buildNote({ text: 'Note C' }),
    buildNote({ text: 'Note B', dueOn: '2027-01-18' }),
    buildNote({ text: 'Note A', dueOn: '2027-01-09' }),
  ]);
  expect(listHeadingsAndNotes()).toEqual(['Open', 'Note A', 'Note B', 'Note C', 'Done', 'Note D']);
});

test('counts open and overdue notes', async () => {
  const dueOn = '2027-01-09';
  await renderNotes([buildNote(), buildNote({ dueOn }), buildNote({ dueOn, status: 'done' })]);
  expect(screen.getByText('2 open · 1 overdue')).toBeOnTheScreen();
});

test.each([
  ['2027-01-07', '3 days overdue', colors.danger],
  ['2027-01-09', 'Due yesterday', colors.danger],
  ['2027-01-10', 'Due today', colors.text],
  ['2027-01-11', 'Due tomorrow', colors.text],
  ['2027-01-18', 'Due 18 Jan', colors.text],
])('on 2027-01-10, a note due %s says "%s" in %s', async (dueOn, tag, color) => {
  await renderNotes([buildNote({ text: 'Note A', dueOn })]);
  expect(screen.getByText(tag)).toBeOnTheScreen();
  expect(screen.getByText('Note A')).toHaveStyle({ color });
});

test('turns a note overdue when the app returns to the foreground the next day', async () => {
  const clock = { now: jest.fn(() => NOON) };
  const { services } = await renderNotes([buildNote({ dueOn: '2027-01-10' })], clock);
  clock.now.mockReturnValue(NOON + DAY_MS);
  await act(async () => services.appState.setIsActive(true));
  expect(screen.getByText('Due yesterday')).toBeOnTheScreen();
});

test('moves a note to Done, with haptic feedback', async () => {
  const { services } = await renderNotes([buildNote({ text: 'Note A' })]);
  await toggleCheckbox();
  expect(listHeadingsAndNotes()).toEqual(['Done', 'Note A']);
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a double tap completes one note', async () => {
  const { store } = await renderNotes([buildNote({ createdAt: 2 }), buildNote({ createdAt: 1 })]);
  const tapFirstCheckbox = () => fireEvent.press(screen.getAllByRole('checkbox')[0]);
  // `act` itself waits on these.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  tapFirstCheckbox();
  await act(() => jest.advanceTimersByTimeAsync(200));
  tapFirstCheckbox();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect([...store.getState().notes.values()].map((note) => note.status)).toEqual(['done', 'open']);
});

test('undoes marking a note done', async () => {
  await renderNotes([buildNote({ text: 'Note A' })]);
  await toggleCheckbox();
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(listHeadingsAndNotes()).toEqual(['Open', 'Note A']);
});

test('reopens a done note', async () => {
  await renderNotes([buildNote({ text: 'Note A', status: 'done' })]);
  await toggleCheckbox();
  expect(listHeadingsAndNotes()).toEqual(['Open', 'Note A']);
});

test('keeps a note open and says why when the phone is full', async () => {
  const { services } = await renderNotes([buildNote()]);
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
  await userEvent.press(screen.getByRole('checkbox'));
  await screen.findByText(/your phone is full/, {}, { timeout: SAVE_TIMEOUT_MS });
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('opens a note for editing', async () => {
  await renderNotes([buildNote({ text: 'Note A' })]);
  await userEvent.press(screen.getByText('Note A'));
  expect(screen.getByDisplayValue('Note A')).toBeOnTheScreen();
});
