import { LONG_NAME, overrideMemberProfile } from '../profileOverrides.js';

const goOffline = (page, tools) => tools.goOffline();

const scenes = [
  { name: 'active' },
  { name: 'offline', prepare: goOffline },
  { name: 'expired', setUp: overrideMemberProfile({ membership: { endDate: '2025-12-31' } }) },
  { name: 'frozen', setUp: overrideMemberProfile({ membership: { status: 'frozen' } }) },
  { name: 'no-end-date', login: 'newMember' },
  { name: 'long-name', setUp: overrideMemberProfile({ name: LONG_NAME }), prepare: goOffline },
];

export default scenes.map(scene => ({ login: 'member', link: 'topset://pass', ...scene }));
