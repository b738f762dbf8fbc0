import { PNG } from 'pngjs';

const IMAGE_CONTENT = PNG.sync.write(new PNG({ width: 30, height: 40 }));

export const PICKED_IMAGE_URI = `data:image/png;base64,${IMAGE_CONTENT.toString('base64')}`;

export const createFakeImagePicker = () => ({ pickImage: jest.fn(async () => PICKED_IMAGE_URI) });
