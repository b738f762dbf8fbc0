import { pressButton } from './pageActions.js';

/** In an open `ImageSourceSheet`, asks for the camera and is refused. */
export const denyCamera = async page => {
  await page.evaluate(() => localStorage.setItem('permission:camera', 'denied'));
  await pressButton(page, 'Take a photo');
};

/** In an open `ImageSourceSheet`, chooses the image whose content is `buffer`. */
export const chooseLibraryImage = async (page, buffer) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose from library'),
  ]);
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
};
