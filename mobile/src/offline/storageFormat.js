/**
 * Every stored value is wrapped as `{version, value}`. To change a stored shape, append a function
 * `(name, value) => value` that upgrades values of the previous version, and test it.
 */
const MIGRATIONS = [];

export const serializeValue = (value, migrations = MIGRATIONS) =>
  JSON.stringify({ version: migrations.length + 1, value });

export const deserializeValue = (name, text, migrations = MIGRATIONS) => {
  const { version, value } = JSON.parse(text);
  return migrations
    .slice(version - 1)
    .reduce((current, migrateValue) => migrateValue(name, current), value);
};
