export function getButton(page, name) {
  return page.getByRole('button', { name });
}

export function waitForText(page, text, { exact = false } = {}) {
  return page.getByText(text, { exact }).filter({ visible: true }).first().waitFor();
}
