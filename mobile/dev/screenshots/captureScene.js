const QUIET_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 60;

const storageStatePromisesByLogin = {};

/** Signs in with all other requests stalled, so that the cache holds nothing but the user. */
const createStorageState = async (environment, login) => {
  const { page, tools, errors } = await environment.openPhone();
  try {
    await tools.stallRequests(/^(?!\/auth\/)/);
    await tools.launchApp();
    await tools.signIn(login);
    return await page.context().storageState();
  } catch (error) {
    throw new Error([`Sign-in as ${login} failed: ${error.message}`, ...errors].join('\n'));
  } finally {
    await page.close();
  }
};

/** Runs in the page. Resolves when fonts are loaded and the DOM has stopped changing. */
const waitForStableLayout = async ({ quietFrameCount, maxFrameCount }) => {
  let frameIndex = 0;
  let lastMutationIndex = 0;
  const observer = new MutationObserver(() => (lastMutationIndex = frameIndex));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (frameIndex < Math.min(lastMutationIndex + quietFrameCount, maxFrameCount)) {
    await new Promise(requestAnimationFrame);
    frameIndex += 1;
  }
  observer.disconnect();
  await document.fonts.ready;
};

const prepareScene = async ({ link, setUp, prepare }, page, tools) => {
  await setUp?.(tools);
  await tools.launchApp(typeof link === 'function' ? await link(tools) : link);
  await tools.waitForIdle();
  if (prepare) {
    await prepare(page, tools);
    await tools.waitForIdle();
  }
};

/** Prepares `scene` once, at the size of the first of `variants`. */
const captureVariants = async (environment, scene, variants) => {
  const { login } = scene;
  if (login) {
    storageStatePromisesByLogin[login] ??= createStorageState(environment, login);
  }
  const { page, tools, errors } = await environment.openPhone(
    await storageStatePromisesByLogin[login],
  );
  await tools.setPhoneSize(variants[0].size);
  await prepareScene(scene, page, tools).catch(error => errors.push(error.stack));

  const images = [];
  for (const { size, scheme } of variants) {
    await tools.setPhoneSize(size);
    await page.emulateMedia({ colorScheme: scheme });
    await page.evaluate(waitForStableLayout, {
      quietFrameCount: QUIET_FRAME_COUNT,
      maxFrameCount: MAX_FRAME_COUNT,
    });
    images.push(await page.screenshot());
  }
  await page.close();
  return { images, errors };
};

/**
 * Returns the errors of `scene` and one PNG for each of `variants`.
 * A scene that fails is captured in the state that it reached.
 */
export const captureScene = async (environment, scene, variants) => {
  const variantGroups = scene.isSizeDependent ? variants.map(variant => [variant]) : [variants];
  const captures = [];
  for (const variantGroup of variantGroups) {
    captures.push(await captureVariants(environment, scene, variantGroup));
  }
  return {
    images: captures.flatMap(capture => capture.images),
    errors: captures.flatMap(capture => capture.errors),
  };
};
