import { deserializeValue, serializeValue } from '../../../src/offline/storageFormat';

describe('deserializeValue', () => {
  it('opens a value stored in format version 1', () => {
    expect(deserializeValue('writeQueue', '{"version":1,"value":[]}')).toEqual([]);
  });

  it('applies only the migrations that are newer than the value', () => {
    const migrations = ['second', 'third', 'fourth'].map(step => (_name, value) => [
      ...value,
      step,
    ]);
    const text = serializeValue([], migrations.slice(0, 1));

    expect(deserializeValue('steps', text, migrations)).toEqual(['third', 'fourth']);
  });
});
