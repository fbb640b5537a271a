import { act, screen, userEvent } from '@testing-library/react-native';
import { buildDoneScan, buildFarm, buildField, buildScan } from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { getThumbnailName } from '../../utils/photoNames';

const getTime = (day, hour) => new Date(2027, 0, day, hour).getTime();
const clock = { now: () => getTime(10, 12) };

const farms = [buildFarm({ id: 'hilltop' }), buildFarm({ id: 'river', name: 'River plot' })];
const fields = [
  buildField({ id: 'north', farmId: 'hilltop' }),
  buildField({ id: 'beds', farmId: 'river', name: 'Tomato beds', crop: 'tomato' }),
];
const healthyResult = { outcome: 'healthy', findings: [] };
const scans = [
  buildDoneScan({ fieldId: 'north', capturedAt: getTime(10, 8) }),
  buildDoneScan({ fieldId: 'beds', crop: 'tomato', capturedAt: getTime(7, 16), ...healthyResult }),
  buildScan({ fieldId: 'beds', crop: 'tomato', capturedAt: getTime(10, 9) }),
];

function renderHistory({ records = { farms, fields, scans }, params } = {}) {
  return renderApp({ records, services: { clock }, route: ['History', params] });
}

const listTexts = (pattern) => screen.queryAllByText(pattern).map((text) => text.props.children);
const listTitles = () => listTexts(/^(Tomato leaf|Leaf blight|Healthy)$/);

async function chooseFilter(filterName, optionName) {
  await userEvent.press(screen.getByRole('button', { name: filterName }));
  await userEvent.press(screen.getByRole('radio', { name: new RegExp(optionName) }));
}

test('says that there are no scans yet', async () => {
  await renderHistory({ records: {} });
  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('lists scans newest first under their day', async () => {
  await renderHistory();
  expect(listTexts(/^(Today|Thursday 7 January|Tomato leaf|Leaf blight|Healthy)$/)).toEqual([
    'Today',
    'Tomato leaf',
    'Leaf blight',
    'Thursday 7 January',
    'Healthy',
  ]);
});

test.each([
  ['High confidence', buildDoneScan()],
  ['No disease seen', buildDoneScan(healthyResult)],
  ['Check the crop', buildDoneScan({ outcome: 'unclear', unclearReason: 'crop_mismatch' })],
  ['Queued', buildScan()],
  ['Failed', buildScan({ status: 'failed', failureReason: 'analysis_error' })],
])('tags a row "%s"', async (tag, scan) => {
  await renderHistory({ records: { scans: [scan] } });
  expect(screen.getByText(tag)).toBeOnTheScreen();
});

test('opens the result of a row', async () => {
  await renderHistory();
  await userEvent.press(screen.getByText('Leaf blight'));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Result',
    params: { scanId: scans[0].id },
  });
});

test('combines filters', async () => {
  await renderHistory();
  await chooseFilter('Farm', 'River plot');
  await chooseFilter('Status', 'Done');
  expect(listTitles()).toEqual(['Healthy']);
  expect(screen.getByText('1 of 3 scans')).toBeOnTheScreen();
});

test('offers all scans when none matches', async () => {
  await renderHistory();
  await chooseFilter('Crop', 'Cocoa');
  expect(screen.getByText('No scans match')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Show all scans' }));
  expect(listTitles()).toHaveLength(3);
});

test('replaces earlier filters when another screen opens a field’s history', async () => {
  await renderHistory();
  await chooseFilter('Crop', 'Tomato');
  await act(async () => navigationRef.navigate('History', { fieldId: 'north' }));
  expect(listTitles()).toEqual(['Leaf blight']);
});

test('drops the field filter when a different farm is chosen', async () => {
  await renderHistory({ params: { fieldId: 'north' } });
  await chooseFilter('Farm', 'River plot');
  expect(listTitles()).toEqual(['Tomato leaf', 'Healthy']);
});

test('drops the filter of a deleted field', async () => {
  const { store } = await renderHistory({ params: { fieldId: 'north' } });
  await act(() => store.actions.deleteField('north'));
  expect(listTitles()).toEqual(['Tomato leaf', 'Healthy']);
});

test('renders only the rows near the viewport of a long list', async () => {
  const manyScans = Array.from({ length: 1000 }, () => buildDoneScan());
  await renderHistory({ records: { scans: manyScans } });
  expect(screen.getAllByText('Leaf blight').length).toBeLessThan(30);
});

test("one scan's change re-renders one row", async () => {
  const { store, services } = await renderHistory();
  // Each render of a row asks for the URI of its thumbnail.
  const getUri = jest.spyOn(services.createPhotoFiles(), 'getUri');

  await act(() => store.actions.assignScanField(scans[1].id, 'north'));

  const requestedNames = new Set(getUri.mock.calls.flat());
  expect(requestedNames).toEqual(new Set([getThumbnailName(scans[1].photos[0].id)]));
});
