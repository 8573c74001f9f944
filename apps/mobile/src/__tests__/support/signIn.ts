import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { RemoteBackend } from './remoteBackend';

export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Replaces a field's text in one edit, as a paste does. */
export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function askForCode(email: string) {
  await fill('Email', email);
  await press('Send code');
}

export async function enterCode(code: string) {
  await fill('Code', code);
  if (screen.queryByRole('checkbox', { checked: false })) await press(/13 or older/, 'checkbox');
  await press('Sign in');
}

export async function signInByEmail(backend: RemoteBackend, email: string) {
  await askForCode(email);
  await screen.findByText('Check your email');
  await enterCode(await backend.mail.latestCode(email));
}
