/** Both functions take `targets` in the server's order, latest `validFrom` first, and return null for none. */

export const findTargetInForce = (targets, date) =>
  targets.find(target => target.validFrom <= date) ?? null;

export const findNextTarget = (targets, date) =>
  targets.filter(target => target.validFrom > date).at(-1) ?? null;
