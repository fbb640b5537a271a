import { screen, userEvent } from '@testing-library/react-native';
import { getCondition } from '../../../functions/shared/catalog';
import { renderApp } from '../../../tests/support/renderApp';

const BANNER = 'Confirm with local agronomy advice before chemical or costly treatment';

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

function openCondition(conditionKey) {
  return renderApp({ route: ['Condition', { crop: 'maize', conditionKey }] });
}

test.each([
  ['Guide', { crop: 'maize' }],
  ['Condition', { crop: 'maize', conditionKey: 'rust' }],
])('the %s page shows the treatment banner', async (routeName, params) => {
  await renderApp({ route: [routeName, params] });
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('narrows the list to the chosen part', async () => {
  await renderApp({ route: ['Guide', { crop: 'maize' }] });
  await userEvent.press(screen.getByRole('radio', { name: 'Fruit' }));
  expect(screen.getByText(/^Ear rot/)).toBeOnTheScreen();
  expect(screen.queryByText('Leaf blight')).toBeNull();
});

test('marks a problem that the camera cannot detect', async () => {
  await openCondition('ear_rot');
  expect(screen.getByText(/^The camera cannot detect this problem/)).toBeOnTheScreen();
});

test('returns from a look-alike to the page that named it', async () => {
  await openCondition('leaf_blight');
  await press(/^Grey leaf spot/);
  await press('Back');
  expect(screen.getByRole('heading', { name: 'Leaf blight' })).toBeOnTheScreen();
});

test('opens a source', async () => {
  const [{ title, url }] = getCondition('maize', 'rust', 'en').sources;
  const { services } = await openCondition('rust');
  await userEvent.press(screen.getByRole('link', { name: title }));
  expect(services.links.openUrl).toHaveBeenCalledWith(url);
});
