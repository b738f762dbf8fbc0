import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startEnvironment } from '../automation/startEnvironment.js';
import { captureScene } from './captureScene.js';
import { composeContactSheets } from './composeContactSheets.js';
import { loadScenes } from './loadScenes.js';
import { parseOptions } from './parseOptions.js';

const CONCURRENCY = 3;
const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../../screenshots');

const saveImage = (name, image) => {
  const imagePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  mkdirSync(path.dirname(imagePath), { recursive: true });
  writeFileSync(imagePath, image);
  return imagePath;
};

const captureFeature = async (environment, { feature, scenes }, variants) => {
  const captures = [];
  for (const scene of scenes) {
    const { images, errors } = await captureScene(environment, scene, variants).catch(error => ({
      errors: [error.stack],
    }));
    const hasFailed = errors.length > 0;
    console.log(
      [`${hasFailed ? 'FAILED' : 'ok'} ${feature}/${scene.name}`, ...new Set(errors)].join('\n  '),
    );
    if (hasFailed) {
      process.exitCode = 1;
    }
    if (images) {
      const caption = hasFailed ? `FAILED: ${scene.name}` : scene.name;
      captures.push({ name: scene.name, caption, images });
    }
  }
  return captures;
};

const saveCaptures = async (browser, feature, captures, variants) => {
  for (const [variantIndex, variant] of variants.entries()) {
    const suffix = `${variant.scheme}-${variant.size}`;
    const screenshots = captures.map(capture => ({
      ...capture,
      image: capture.images[variantIndex],
    }));
    screenshots.forEach(({ name, image }) => saveImage(`${feature}/${name}-${suffix}`, image));
    const sheets = await composeContactSheets(browser, screenshots, variant);
    sheets.forEach((sheet, index) =>
      console.log(saveImage(`${feature}-${suffix}-${index + 1}`, sheet)),
    );
  }
};

const captureScreenshots = async ({ filters, variants }) => {
  const sceneGroups = await loadScenes(filters);
  if (sceneGroups.length === 0) {
    throw new Error(`No scene matches the filters: ${filters.join(', ')}`);
  }
  const environment = await startEnvironment();
  const captureRemainingGroups = async () => {
    while (sceneGroups.length > 0) {
      const sceneGroup = sceneGroups.shift();
      const captures = await captureFeature(environment, sceneGroup, variants);
      await saveCaptures(environment.browser, sceneGroup.feature, captures, variants);
    }
  };
  try {
    await Promise.all(Array.from({ length: CONCURRENCY }, captureRemainingGroups));
  } finally {
    await environment.stop();
  }
};

await captureScreenshots(parseOptions());
