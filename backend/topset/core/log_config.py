import logging

LOG_FORMAT = "%(levelname)s: %(name)s: %(message)s"


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter an access log entry. Query strings contain invitation, reset and OAuth codes, and searched names."""
    record.args = tuple(value.partition("?")[0] if isinstance(value, str) else value for value in record.args or ())
    return True


def configure_logging() -> None:
    """Write warnings and errors to stderr. uvicorn configures only its own loggers."""
    logging.basicConfig(format=LOG_FORMAT, level=logging.WARNING)
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
