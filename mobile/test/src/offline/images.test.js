import { createImageCache } from '../../../src/offline/images/imageCache';
import { createQueuedImages } from '../../../src/offline/images/queuedImages';
import { createFakeFiles } from '../../fakes/createFakeFiles';
import { PICKED_IMAGE_URI } from '../../fakes/createFakeImagePicker';

const IMAGE = { url: '/photos/1/file', size: 'full' };

const createStores = () => {
  const options = {
    api: { get: jest.fn(async () => new ArrayBuffer(4)) },
    files: createFakeFiles(),
    userId: 'maya',
  };
  return {
    ...options,
    imageCache: createImageCache(options),
    queuedImages: createQueuedImages(options),
  };
};

describe('image cache', () => {
  it('downloads an image once', async () => {
    const { api, imageCache } = createStores();

    await Promise.all([imageCache.loadImage(IMAGE), imageCache.loadImage(IMAGE)]);
    await imageCache.loadImage(IMAGE);

    expect(api.get).toHaveBeenCalledTimes(1);
  });

  it('keeps only the latest durable image', async () => {
    const { files, imageCache } = createStores();

    await imageCache.loadImage({ ...IMAGE, url: '/avatars/old', isDurable: true });
    await imageCache.loadImage({ ...IMAGE, url: '/avatars/new', isDurable: true });

    expect(files.documents.listNames()).toEqual([expect.stringContaining('avatars-new')]);
  });

  it('discards a download that finishes after it was cleared', async () => {
    const { files, imageCache } = createStores();

    await Promise.all([imageCache.loadImage(IMAGE), imageCache.clearImages()]);

    expect(files.cache.listNames()).toEqual([]);
  });
});

describe('queued images', () => {
  it('outlive the image cache', async () => {
    const { imageCache, queuedImages } = createStores();
    await queuedImages.saveImage('message', PICKED_IMAGE_URI);

    await imageCache.clearImages();

    expect(await queuedImages.findUri('message')).toBe(PICKED_IMAGE_URI);
  });

  it('leave no file once removed', async () => {
    const { files, queuedImages } = createStores();
    await queuedImages.saveImage('message', PICKED_IMAGE_URI);

    await queuedImages.removeImage('message');

    expect(files.documents.listNames()).toEqual([]);
  });
});
