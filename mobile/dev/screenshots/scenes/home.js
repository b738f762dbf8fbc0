import { LONG_NAME, overrideMemberProfile } from '../profileOverrides.js';
import { buildStateScenes, EMPTY_PAGE } from '../sceneBuilders.js';
import { overrideWorkoutTitle } from '../scheduleOverrides.js';

const HOME_PATHS = /^\/(schedule|foods|nutrition-targets|announcements)/;

const scenes = [
  { name: 'filled' },
  { name: 'new-member', login: 'newMember' },
  {
    name: 'empty',
    login: 'newMember',
    setUp: tools => tools.answerRequests('/announcements', EMPTY_PAGE),
  },
  ...buildStateScenes(HOME_PATHS),
  {
    name: 'long-names',
    setUp: async tools => {
      await overrideMemberProfile({ name: LONG_NAME })(tools);
      await overrideWorkoutTitle(tools);
    },
  },
];

export default scenes.map(scene => ({ login: 'member', link: 'topset://home', ...scene }));
