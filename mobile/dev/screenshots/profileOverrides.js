export const LONG_NAME = 'Alexandra Konstantina Papadopoulou-Whitfield de la Fuente Jr';

/** Returns a scene's `setUp` that changes what `GET /me` answers, without touching the database. */
export const overrideMemberProfile =
  ({ membership, ...fields }) =>
  async tools => {
    const profile = await tools.callApi('member', 'GET', '/me');
    await tools.answerRequests(/^\/me$/, {
      ...profile,
      ...fields,
      membership: { ...profile.membership, ...membership },
    });
  };
