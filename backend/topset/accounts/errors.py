from topset.core.errors import ApiError


class AccountConflictError(ApiError):
    status_code = 409


class EmailTakenError(AccountConflictError):
    code = "email_taken"


class InvitationAcceptedError(AccountConflictError):
    code = "invitation_accepted"


class AccountDeactivatedError(AccountConflictError):
    code = "account_deactivated"


class LastStaffAccountError(AccountConflictError):
    code = "last_staff_account"
