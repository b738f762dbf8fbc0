from test.access.matrix import PUBLIC, AccessCase

CASES = [
    AccessCase("GET", "/health", PUBLIC),
    AccessCase("GET", "/openapi.json", PUBLIC),
]
