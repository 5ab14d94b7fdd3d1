import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the button to appear, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function selectOption(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Presses a menu action, then its button in the confirmation sheet. */
export async function confirmAction(label: string, confirmationTitle: string): Promise<void> {
  await pressButton(label);
  await screen.findByRole('heading', { name: confirmationTitle });
  await pressButton(label);
}
