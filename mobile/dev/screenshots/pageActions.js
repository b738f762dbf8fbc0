export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();

export const selectSegment = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);

export const scrollToTop = locator =>
  locator.evaluate(element => element.scrollIntoView({ block: 'start' }));
