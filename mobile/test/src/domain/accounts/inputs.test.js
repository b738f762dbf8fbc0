import { formatMembershipSummary } from '../../../../src/domain/accounts/formatting';
import { INVITATION_PARSERS } from '../../../../src/domain/accounts/invitationInputs';
import { extractPassCode } from '../../../../src/domain/accounts/passCodes';
import { parseCodeInput, parseNewPassword } from '../../../../src/domain/accounts/passwordInputs';
import { parseFields } from '../../../../src/domain/fieldParsers';

const PASS_CODE = '0123456789abcdef'.repeat(2);

describe('extractPassCode', () => {
  it.each([PASS_CODE, ` ${PASS_CODE}\n`, `anna${PASS_CODE}`])('finds the code in %j', text => {
    expect(extractPassCode(text)).toBe(PASS_CODE);
  });

  it.each([PASS_CODE.slice(1), 'Alexandra Papadopoulou-Whitfield'])('finds none in %j', text => {
    expect(extractPassCode(text)).toBeNull();
  });
});

describe('the password form', () => {
  it('takes the code from a pasted link', () => {
    expect(
      parseCodeInput('https://club.example.com/set-password?code=AB12-CD34&source=mail'),
    ).toEqual({ value: 'AB12-CD34' });
  });

  it('rejects a password of 7 characters', () => {
    expect(parseNewPassword('1234567').error).toMatch(/at least 8/);
  });

  it('counts the maximum password length in bytes', () => {
    expect(parseNewPassword('é'.repeat(37)).error).toMatch(/at most 72/);
  });
});

describe('the invitation form', () => {
  const inputs = {
    name: 'Lena',
    email: 'lena@example.com',
    planName: '',
    startDate: '2027-02-01',
    endDate: '2027-01-31',
  };

  it('requires a plan and ordered dates for a member', () => {
    const { errors } = parseFields({ ...inputs, role: 'member' }, INVITATION_PARSERS);

    expect(Object.keys(errors)).toEqual(['planName', 'endDate']);
  });

  it('ignores the membership fields for a coach', () => {
    expect(parseFields({ ...inputs, role: 'coach' }, INVITATION_PARSERS).isValid).toBe(true);
  });
});

describe('formatMembershipSummary', () => {
  it.each([
    [null, 'no end date'],
    ['2020-01-09', 'ended 9 Jan 2020'],
    ['2020-01-10', 'ends today'],
    ['2020-01-11', 'ends tomorrow'],
    ['2020-01-24', 'ends in 14 days'],
    ['2020-01-25', 'to 25 Jan 2020'],
  ])('describes the end date %s as "%s"', (endDate, expected) => {
    const summary = formatMembershipSummary({ planName: 'Monthly', endDate }, '2020-01-10');

    expect(summary.replaceAll('\u00a0', ' ')).toBe(`Monthly · ${expected}`);
  });
});
