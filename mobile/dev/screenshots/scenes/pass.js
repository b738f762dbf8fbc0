import { LONG_NAME, overrideMemberProfile } from '../profileOverrides.js';
import { OFFLINE_SCENE } from '../sceneBuilders.js';

const scenes = [
  { name: 'active' },
  OFFLINE_SCENE,
  { name: 'expired', setUp: overrideMemberProfile({ membership: { endDate: '2025-12-31' } }) },
  { name: 'frozen', setUp: overrideMemberProfile({ membership: { status: 'frozen' } }) },
  { name: 'no-end-date', login: 'newMember' },
  { ...OFFLINE_SCENE, name: 'long-name', setUp: overrideMemberProfile({ name: LONG_NAME }) },
];

export default scenes.map(scene => ({ login: 'member', link: 'topset://pass', ...scene }));
