import { act, fireEvent, screen } from '@testing-library/react-native';

// Of several matching elements, the last one belongs to the topmost screen, sheet or dialog.

/** Asynchronous, because the discard guard updates its provider in a microtask after the press. */
export function pressElement(element) {
  return act(async () => fireEvent.press(element));
}

/** Waits until the control is enabled. */
export async function pressControl(role, name) {
  await pressElement((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressText(text) {
  await pressElement((await screen.findAllByText(text)).at(-1));
}

export async function pressLabel(label) {
  await pressElement(await screen.findByLabelText(label));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
}
