"""Schemathesis generates valid and invalid requests from the OpenAPI document, for each case of the access matrix."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

from test.access.matrix import list_access_cases
from test.app import create_test_app

SEED = 1
EXAMPLE_COUNT_PER_MODE = 8

# Building the document opens neither the database nor the media directory.
DOCUMENT = create_test_app("postgresql://", ".").openapi()
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
# Otherwise many invalid requests only omit the token, which the access matrix already tests.
SCHEMA.config.generation.update(with_security_parameters=False)
DOCUMENTED_CASES = [case for case in list_access_cases() if case.path in DOCUMENT["paths"]]


def generate_requests(access_case, mode):
    requests = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT_PER_MODE,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(SCHEMA[access_case.path][access_case.method].as_strategy(mode))
    def collect_request(request):
        requests.append(request)

    collect_request()
    return requests


def list_generation_modes(access_case):
    """An operation with no input has no invalid request."""
    operation = DOCUMENT["paths"][access_case.path][access_case.method.lower()]
    return list(GenerationMode) if operation.keys() & {"parameters", "requestBody"} else [GenerationMode.POSITIVE]


def copy_ids(generated, valid):
    """Return `generated` with each `...Id` field taken from `valid`."""
    match generated, valid:
        case dict(), dict():
            ids = {key: value for key, value in valid.items() if key.endswith("Id")}
            return {key: copy_ids(value, valid.get(key)) for key, value in generated.items()} | ids
        case list(), [first_item, *_]:
            return [copy_ids(item, first_item) for item in generated]
        case _:
            return generated


def use_existing_ids(request, valid_arguments):
    """Random ids end at a 403 or 404, so they would leave the code after the lookup untested."""
    segments = zip(request.path.split("/"), valid_arguments.get("url", request.path).split("/"), strict=True)
    request.path_parameters = {name.strip("{}"): value for name, value in segments if name.startswith("{")}
    request.query = copy_ids(request.query, valid_arguments.get("params"))
    request.body = copy_ids(request.body, valid_arguments.get("json"))


async def list_server_errors(request, clients, app_url):
    errors = []
    for client in clients:
        response = await asyncio.to_thread(request.call, app_url, headers=client.build_token_header())
        if response.status_code >= 500:
            errors.append((response.status_code, response.request.url, response.request.body))
    return errors


@pytest.mark.parametrize("access_case", DOCUMENTED_CASES, ids=lambda case: f"{case.method} {case.path}")
async def test_generated_requests_cause_no_server_error(access_case, actors, app_url):
    allowed_clients = [getattr(actors, name) for name in sorted(access_case.allowed - {"anonymous"}, reverse=True)]
    clients = {client.user.role: client for client in allowed_clients}.values()

    errors = []
    for mode in list_generation_modes(access_case):
        for index, request in enumerate(generate_requests(access_case, mode)):
            if index % 2 == 0:
                use_existing_ids(request, await access_case.prepare_request(actors))
            errors += await list_server_errors(request, clients, app_url)

    assert errors == []


@pytest.mark.parametrize("path", ["/set-password", "/devices/fitbit/callback", "/devices/healthstore/callback"])
async def test_malformed_query_of_an_undocumented_page_causes_no_server_error(anonymous_client, path):
    values = ["", "%00", "%ff", "%ed%a0%80", "%0d%0a", "a" * 3000]

    responses = [await anonymous_client.get(f"{path}?code={value}&state={value}") for value in values]

    assert {response.status_code for response in responses} <= {200, 422}
