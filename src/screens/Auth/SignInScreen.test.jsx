import { render, screen, userEvent } from '@testing-library/react-native';
import { createFakeAuth } from '../../../dev/fakes/fakeAuth';
import { createTestServices, TEST_USER } from '../../../tests/support/renderApp';
import { App } from '../../App';
import { Failure } from '../../utils/failures';

async function pressSignIn(authOverrides) {
  const auth = { ...createFakeAuth({ nextUser: TEST_USER }), ...authOverrides };
  render(<App services={createTestServices({ auth })} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));
}

test('lands on Farms after sign-in', async () => {
  await pressSignIn();
  expect(await screen.findByRole('tab', { name: 'Farms', selected: true })).toBeOnTheScreen();
});

test('stays and shows a toast when the user cancels', async () => {
  await pressSignIn({ signIn: async () => 'cancelled' });
  expect(await screen.findByText('Sign-in was cancelled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
});

test('asks to try again when the service is unreachable', async () => {
  await pressSignIn({ signIn: () => Promise.reject(new Failure('no_connection', 'Offline')) });
  expect(await screen.findByText(/Check your signal and try again/)).toBeOnTheScreen();
});
