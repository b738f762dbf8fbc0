export const CURRENT_USER_KEY = ['currentUser'];

const MEMBER_DATA_SCOPE = 'memberData';

/** The key of any query for one member's private data. A 403 on one such query evicts them all. */
export const buildMemberKey = (memberId, ...parts) => [MEMBER_DATA_SCOPE, memberId, ...parts];

export const getMemberIdFromKey = ([scope, memberId]) =>
  scope === MEMBER_DATA_SCOPE ? memberId : null;
