import {
  buildLogFromDraft,
  createDraft,
  createDraftEntry,
} from '../../../../src/domain/workouts/draft';

const exercise = { id: 'bench', unit: 'kg_reps' };
const previousSets = [{ weightKg: 90, reps: 8 }];

const getPrefilledInputs = target =>
  createDraftEntry({ exercise, target, previousSets }).sets.map(set => set.inputs);

describe('createDraftEntry', () => {
  it("prefers the plan's target to the previous sets", () => {
    expect(getPrefilledInputs({ sets: 2, reps: 5, load: 100 })).toEqual(
      Array(2).fill({ weightKg: 100, reps: 5 }),
    );
  });

  it('takes the previous weight when the target has no load', () => {
    expect(getPrefilledInputs({ sets: 2, reps: 5, load: null })).toEqual(
      Array(2).fill({ weightKg: 90, reps: 5 }),
    );
  });
});

describe('buildLogFromDraft', () => {
  it('ends a workout that was left open at its last completed set', () => {
    const lastCompletedAt = '2020-03-02T18:00:00.000Z';
    const draft = createDraft({ startedAt: '2020-03-02T17:00:00.000Z', lastCompletedAt });

    expect(buildLogFromDraft(draft).endedAt).toBe(lastCompletedAt);
  });
});
