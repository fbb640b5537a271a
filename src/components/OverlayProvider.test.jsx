import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { createTestServices } from '../../tests/support/renderApp';
import { App } from '../App';
import { useOverlays } from '../hooks/useOverlays';

const REQUEST = { title: 'Delete the farm?', message: 'This is final.', confirmLabel: 'Delete' };

async function showConfirmation() {
  const reportOverlays = jest.fn();
  function OverlayProbe() {
    reportOverlays(useOverlays());
    return <View testID="probe" />;
  }
  render(
    <App services={createTestServices()}>
      <OverlayProbe />
    </App>,
  );
  await screen.findAllByRole('tab');
  const [{ requestConfirmation }] = reportOverlays.mock.lastCall;
  await act(async () => void requestConfirmation(REQUEST));
}

test('the view that a confirmation hides from screen readers is not collapsable', async () => {
  await showConfirmation();
  let ancestor = screen.getByTestId('probe', { includeHiddenElements: true });
  while (!ancestor.props['aria-hidden']) ancestor = ancestor.parent;
  expect(ancestor.props.collapsable).toBe(false);
});

test('a confirmation is announced', async () => {
  await showConfirmation();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Delete the farm? This is final.',
  );
});
