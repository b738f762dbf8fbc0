export const ACCOUNT_ERROR_MESSAGES = {
  email_taken: { field: 'email', message: 'Someone at the club already uses this email.' },
  invitation_accepted: 'They’ve already accepted their invitation.',
  account_deactivated: 'This account is deactivated. Reactivate it first.',
  last_staff_account: 'The club needs at least one active staff account.',
};
