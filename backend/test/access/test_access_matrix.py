import pytest
from fastapi.routing import iter_route_contexts

from test.access.matrix import list_access_cases

CASES = list_access_cases()


def test_matrix_lists_every_route(app):
    routes = {(method, route.path) for route in iter_route_contexts(app.routes) for method in route.methods or ()}

    assert {(case.method, case.path) for case in CASES} == {route for route in routes if route[0] != "HEAD"}


@pytest.mark.parametrize("case", CASES, ids=lambda case: f"{case.method} {case.path}")
async def test_route_admits_only_its_allowed_actors(case, actors):
    outcomes = {}
    for name, client in vars(actors).items():
        arguments = {"url": case.path} | await case.prepare_request(actors)
        response = await client.request(case.method, **arguments)
        outcomes[name] = "allowed" if response.is_success else response.status_code

    denials = dict.fromkeys(vars(actors), 403) | {"anonymous": 401}
    assert outcomes == denials | dict.fromkeys(case.allowed, "allowed")
