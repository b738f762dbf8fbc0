import { readdirSync } from 'node:fs';
import path from 'node:path';

const SCENES_URL = new URL('./scenes/', import.meta.url);

/**
 * Each file in scenes/ is one feature, and its default export is an array of scenes.
 *
 * @typedef {object} Scene
 * @property {string} name File name and caption.
 * @property {string} [login] Key in backend/dev/logins.json. Without it the app is signed out.
 * @property {string | ((tools: object) => Promise<string>)} [link] Deep link that opens the app.
 * @property {boolean} [isSizeDependent] The state does not survive a resize of the window.
 * @property {(tools: object) => Promise<void>} [setUp] Runs before the app launches.
 * @property {(page: import('playwright-core').Page, tools: object) => Promise<void>} [prepare]
 *   Brings the launched app into the state to capture.
 */

/** Returns `{feature, scenes}` groups of the scenes whose `feature/name` contains any filter. */
export const loadScenes = async filters => {
  const groups = [];
  for (const fileName of readdirSync(SCENES_URL)) {
    const feature = path.basename(fileName, '.js');
    const { default: scenes } = await import(new URL(fileName, SCENES_URL));
    const isSelected = ({ name }) =>
      filters.length === 0 || filters.some(filter => `${feature}/${name}`.includes(filter));
    groups.push({ feature, scenes: scenes.filter(isSelected) });
  }
  return groups.filter(({ scenes }) => scenes.length > 0);
};
