import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FormField } from './FormField';
import { Notice } from './Notice';

jest.mock('./Icon', () => ({ Icon: () => null }));

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('FormField announces its error', () => {
  render(<FormField label="Name" error="Enter a name" />);
  expect(announceForAccessibility.mock.calls).toEqual([['Enter a name']]);
});

test('Notice announces its text when its role is alert', () => {
  render(<Notice role="alert" text="No signal" />);
  expect(announceForAccessibility.mock.calls).toEqual([['No signal']]);
});

test('Notice announces nothing without a role', () => {
  render(<Notice text="Next try in 5 s" />);
  expect(announceForAccessibility).not.toHaveBeenCalled();
});
