from topset.core.errors import AccessDeniedError


class ThreadClosedError(AccessDeniedError):
    code = "thread_closed"
