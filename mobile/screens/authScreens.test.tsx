import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../test/renderApp';

const NO_PROVIDER = { iosClientId: null, hasBrowserFlow: false };
const AUTH_OPTIONS = { hasPasswordReset: true, apple: NO_PROVIDER, google: NO_PROVIDER };

function submitForm(valuesByLabel, buttonLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
  fireEvent.press(screen.getByText(buttonLabel));
}

describe('SignInScreen', () => {
  it('trims the email but not the password', async () => {
    const { server } = await renderApp({ signsIn: false });

    submitForm({ Email: ' Runner@Example.com ', Password: ' secret ' }, 'Sign in');

    await screen.findByText('Quick Run');
    expect(server.getRequests('POST /auth/login')[0].body).toEqual({
      email: 'Runner@Example.com',
      password: ' secret ',
    });
  });

  it('shows a refused login inline and keeps the typed email', async () => {
    const { server } = await renderApp({ signsIn: false });
    server.injectFault('POST /auth/login', { status: 401, code: 'invalid_credentials' });

    submitForm({ Email: 'runner@example.com', Password: 'wrong' }, 'Sign in');

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('runner@example.com');
  });

  it('announces a field error to VoiceOver', async () => {
    await renderApp({ signsIn: false });
    submitForm({ Email: 'runner@example.com' }, 'Sign in');
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        'Enter your password.',
        { queue: true },
      ),
    );
  });

  it('names the connection as the cause when offline', async () => {
    await renderApp({ signsIn: false, conditions: { isOnline: false } });

    submitForm({ Email: 'runner@example.com', Password: 'secret' }, 'Sign in');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  it('has no provider or reset button when the server configures none', async () => {
    const { server } = await renderApp({ signsIn: false });

    await waitFor(() => expect(server.getRequests('GET /auth/options')).toHaveLength(1));

    expect(screen.queryByText(/Continue with|Forgot password/)).toBeNull();
  });

  it('signs in with a supported provider', async () => {
    const credential = { flow: 'browser', code: 'code', codeVerifier: 'verifier' };
    const identity = {
      getSupportedProviders: () => ['google'],
      requestCredential: async () => credential,
    };
    await renderApp({
      signsIn: false,
      preparePlatform: (platform) => Object.assign(platform, { identity }),
    });

    fireEvent.press(await screen.findByText('Continue with Google'));

    expect(await screen.findByText('Quick Run')).toBeOnTheScreen();
  });
});

describe('SignUpScreen', () => {
  const VALID_VALUES = { Name: 'Sam', Email: 'sam@example.com', Password: 'long enough' };

  async function renderSignUp() {
    const app = await renderApp({ signsIn: false });
    fireEvent.press(screen.getByText('Create an account'));
    return app;
  }

  it('creates the account and opens Home', async () => {
    const { server } = await renderSignUp();

    submitForm(VALID_VALUES, 'Create account');

    await screen.findByText('Add your first race');
    expect(server.data.user).toMatchObject({ displayName: 'Sam', email: 'sam@example.com' });
  });

  it('shows an error for each invalid field and sends nothing', async () => {
    const { server } = await renderSignUp();

    submitForm({ Name: '  ', Email: 'sam@', Password: 'short' }, 'Create account');

    expect(await screen.findAllByRole('alert')).toHaveLength(3);
    expect(server.getRequests('POST /auth/signup')).toEqual([]);
  });

  it('says when the email already has an account', async () => {
    const { server } = await renderSignUp();
    server.injectFault('POST /auth/signup', { status: 409, code: 'email_taken' });

    submitForm(VALID_VALUES, 'Create account');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe('PasswordResetScreen', () => {
  async function renderCodeStep() {
    const app = await renderApp({ signsIn: false, data: { authOptions: AUTH_OPTIONS } });
    await screen.findByText('Forgot password?');
    submitForm({ Email: 'runner@example.com' }, 'Forgot password?');
    fireEvent.press(screen.getByText('Send code'));
    await screen.findByText('Check your email');
    return app;
  }

  it('signs in with the emailed code and a new password', async () => {
    const { server } = await renderCodeStep();

    submitForm({ Code: '1234 5678', 'New password': 'a new secret' }, 'Save password');

    await screen.findByText('Quick Run');
    expect(server.getRequests('POST /auth/password-reset/confirm')[0].body).toEqual({
      email: 'runner@example.com',
      code: '1234 5678',
      password: 'a new secret',
    });
  });

  it('explains a wrong code', async () => {
    const { server } = await renderCodeStep();
    server.injectFault(/confirm$/, { status: 400, code: 'invalid_reset_code' });

    submitForm({ Code: '00000000', 'New password': 'a new secret' }, 'Save password');

    expect(await screen.findByText(/code is wrong or has expired/)).toBeOnTheScreen();
  });
});
