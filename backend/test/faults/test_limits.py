import pytest

from test.api_client import get_invalid_fields
from test.factories.workouts import build_log

# Each item is invalid, and the list nearly fills the body limit.
OVERSIZED_LIST = [{}] * 300_000


def list_unbounded_fields(schema, components, path):
    """Return the path of each string or array in `schema` that has no maximum length."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return list_unbounded_fields(components[name], components, name)
    has_bound = schema.keys() & {"maxLength", "maxItems", "enum", "format"}
    paths = [path] if schema.get("type") in ("string", "array") and not has_bound else []
    children = [(f"{path}.{name}", child) for name, child in schema.get("properties", {}).items()]
    children += [(path, child) for child in [*schema.get("anyOf", []), schema.get("items")] if child]
    for child_path, child in children:
        paths += list_unbounded_fields(child, components, child_path)
    return paths


def test_every_string_and_list_in_a_request_body_states_its_limit(app):
    components = app.openapi()["components"]["schemas"]
    input_names = [name for name in components if name.endswith("Input")]

    assert [path for name in input_names for path in list_unbounded_fields(components[name], components, name)] == []


@pytest.mark.parametrize(
    ("role", "method", "path", "body", "field"),
    [
        ("member", "PUT", "/logs/00000000-0000-4000-8000-000000000000", build_log([]), "sets"),
        ("member", "POST", "/schedule/batches", {}, "workouts"),
        ("member", "POST", "/devices/healthstore/sync", {}, "records"),
        ("coach", "POST", "/plans", {"name": "Winter strength"}, "days"),
    ],
)
async def test_oversized_list_is_refused_without_an_error_per_item(member, coach, role, method, path, body, field):
    client = {"member": member, "coach": coach}[role]

    response = await client.request(method, path, json=body | {field: OVERSIZED_LIST})

    assert get_invalid_fields(response) == [field]
