import { fillField, openTab, pressButtons, runSteps, scrollToText, waitForText } from '../actions';
import { LONG_NAME } from '../sampleData';
import type { Scenario } from '../scenario';

export const ACCOUNT_SCENARIOS: Scenario[] = [
  {
    name: 'signed out',
    isSignedOut: true,
    steps: {
      'sign-in': waitForText('Forgot password?'),
      'sign-in-invalid': pressButtons('Sign in'),
      'sign-in-refused': runSteps(
        fillField('Email', 'nobody@example.com'),
        fillField('Password', 'wrong-password'),
        pressButtons('Sign in'),
      ),
      'password-reset': pressButtons('Forgot password?'),
      'password-reset-code': pressButtons('Send code'),
      'sign-up': pressButtons('Back', 'Create an account'),
      'sign-up-invalid': pressButtons('Create account'),
      'sign-in-share-link': (phone) => phone.launchApp('/live/7KQ4MX92TD'),
    },
  },
  {
    name: 'new account',
    accountFields: { displayName: LONG_NAME },
    steps: {
      'home-empty': waitForText('No runs yet'),
      'coach-picker': pressButtons(/^Coach:/),
      'live-empty': runSteps(pressButtons('Back'), openTab('Live')),
      'live-unknown-code': runSteps(
        fillField(/code or link/, '7KQ4M-X92TD'),
        pressButtons('Follow'),
      ),
      'history-empty': openTab('History'),
      'badges-empty': pressButtons('Badges'),
      'you-long-name': runSteps(pressButtons('Back'), openTab('You')),
      'you-name-sheet': pressButtons(/Edit display name/),
      'coach-memory-empty': pressButtons('Close', /^Coach memory/),
      'blocked-empty': pressButtons('Back', /^Blocked supporters/),
      privacy: pressButtons('Back', /^How your data/),
      credits: pressButtons('Back', /^Credits/),
      'you-account': runSteps(pressButtons('Back'), scrollToText('Delete account')),
      'you-sign-out-sheet': pressButtons(/^Sign out/),
      'you-delete-sheet': pressButtons('Close', 'Delete account'),
    },
  },
];
