import signal
from types import FrameType


def exit_on_sigterm() -> None:
    """Turn SIGTERM into SystemExit, so that `finally` blocks run. uvicorn re-raises the signal after its shutdown."""

    def handle_signal(_signal_number: int, _frame: FrameType | None) -> None:
        # A repeated signal must not interrupt the cleanup.
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        raise SystemExit(0)

    signal.signal(signal.SIGTERM, handle_signal)
