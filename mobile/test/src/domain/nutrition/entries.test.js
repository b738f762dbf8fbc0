import { listRecentFoods } from '../../../../src/domain/nutrition/entries';

const OATS = { id: 'a', date: '2027-03-08', name: 'Oats', meal: 'breakfast' };
const CURRY = { id: 'b', date: '2027-03-09', name: 'Curry', meal: 'dinner' };

describe('listRecentFoods', () => {
  it('keeps the latest entry of each name, newest first', () => {
    const latestOats = { ...OATS, id: 'c', date: '2027-03-10', name: 'oats' };

    expect(listRecentFoods([latestOats, OATS, CURRY], 'lunch')).toEqual([latestOats, CURRY]);
  });

  it('lists foods of the chosen meal first', () => {
    expect(listRecentFoods([OATS, CURRY], 'breakfast')).toEqual([OATS, CURRY]);
  });
});
