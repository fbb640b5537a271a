import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DATE = new Date(2027, 0, 10);
const getPickerProps = () => DateTimePicker.mock.lastCall[0];

test('reports the chosen date to the latest callback', () => {
  const onChange = jest.fn();
  const { rerender } = render(<DatePicker value={DATE} onChange={jest.fn()} />);
  rerender(<DatePicker value={DATE} onChange={onChange} />);
  getPickerProps().onValueChange({}, DATE);
  expect(onChange).toHaveBeenCalledWith(DATE);
});

test("keeps its callbacks between renders, so that Android's dialog is not reopened", () => {
  const { rerender } = render(<DatePicker value={DATE} onChange={jest.fn()} />);
  const { onValueChange, onDismiss } = getPickerProps();
  rerender(<DatePicker value={DATE} onChange={jest.fn()} />);
  expect(getPickerProps()).toMatchObject({ onValueChange, onDismiss });
});
