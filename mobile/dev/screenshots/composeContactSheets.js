import { readFileSync } from 'node:fs';

import { PHONES } from '../automation/phones.js';

const SCREENSHOTS_PER_SHEET = 10;
const SHEET_HTML = readFileSync(new URL('./contactSheet.html', import.meta.url), 'utf8');

/** Runs in the page. */
const renderSheet = async ({ figures, phone }) => {
  const sheet = document.querySelector('main');
  sheet.style.setProperty('--width', `${phone.viewport.width}px`);
  sheet.style.setProperty('--inset-top', `${phone.insets.top}px`);
  sheet.style.setProperty('--inset-bottom', `${phone.insets.bottom}px`);
  sheet.replaceChildren();
  for (const { caption, imageUrl } of figures) {
    const figure = document.querySelector('template').content.cloneNode(true);
    figure.querySelector('figcaption').textContent = caption;
    figure.querySelector('img').src = imageUrl;
    sheet.append(figure);
  }
  await Promise.all([...document.images].map(image => image.decode()));
};

/** Lays out `screenshots` (`{caption, image}`) in rows of five and returns one PNG per sheet. */
export const composeContactSheets = async (browser, screenshots, { size, scheme }) => {
  const page = await browser.newPage({ colorScheme: scheme });
  await page.setContent(SHEET_HTML);
  const sheets = [];
  for (let index = 0; index < screenshots.length; index += SCREENSHOTS_PER_SHEET) {
    const figures = screenshots
      .slice(index, index + SCREENSHOTS_PER_SHEET)
      .map(({ caption, image }) => ({
        caption,
        imageUrl: `data:image/png;base64,${image.toString('base64')}`,
      }));
    await page.evaluate(renderSheet, { figures, phone: PHONES[size] });
    sheets.push(await page.locator('main').screenshot());
  }
  await page.close();
  return sheets;
};
