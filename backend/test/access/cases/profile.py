from test.access.matrix import SIGNED_IN, AccessCase

CASES = [AccessCase("GET", "/me", SIGNED_IN)]
