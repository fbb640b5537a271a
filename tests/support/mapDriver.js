import { act, fireEvent, screen } from '@testing-library/react-native';
import { toTestPosition } from './testPlane';

/** Gives the map with the accessible name `label` a size, without which it does not render. */
export async function layOutMap(label) {
  const layout = { width: 390, height: 560 };
  const map = await screen.findByLabelText(label);
  await act(async () => fireEvent(map, 'layout', { nativeEvent: { layout } }));
}

/** Returns the props that the visible map's service received. */
export function getMapProps() {
  return screen.getByTestId('map').props;
}

/** Taps each of `corners`, which are `[x, y]` metres on the test plane. */
export async function tapCorners(corners) {
  for (const corner of corners)
    await act(async () => getMapProps().onPress(toTestPosition(corner)));
}
