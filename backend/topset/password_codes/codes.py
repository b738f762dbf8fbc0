"""A code has 80 random bits, so neither requests nor a stolen hash make guessing it feasible."""

import hashlib
import re
import secrets
import textwrap

# Crockford's Base32, which omits the letters that resemble digits.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CONFUSABLE_LETTERS = str.maketrans("OIL", "011")
CODE_LENGTH = 16
GROUP_LENGTH = 4


def normalize_code(code: str) -> str:
    return re.sub(r"[^0-9A-Z]", "", code.upper()).translate(CONFUSABLE_LETTERS)


def format_code(code: str) -> str:
    return "-".join(textwrap.wrap(normalize_code(code), GROUP_LENGTH))


def is_complete_code(code: str) -> bool:
    return len(normalize_code(code)) == CODE_LENGTH


def generate_code() -> str:
    return format_code("".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH)))


def hash_code(code: str) -> str:
    return hashlib.sha256(normalize_code(code).encode()).hexdigest()
