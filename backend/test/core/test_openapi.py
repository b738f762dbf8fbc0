import pytest


@pytest.fixture
def schemas(app):
    return app.openapi()["components"]["schemas"]


def has_limits(schema):
    match schema:
        case {"anyOf": variants}:
            return all(map(has_limits, variants))
        case {"type": "number" | "integer"}:
            return "maximum" in schema and ("minimum" in schema or "exclusiveMinimum" in schema)
        case {"type": "string"}:
            return bool(schema.keys() & {"maxLength", "format", "enum", "const"})
        case {"type": "array"}:
            return "maxItems" in schema
        case _:
            return True


def test_every_input_field_states_its_limits(schemas):
    unlimited_fields = [
        f"{schema_name}.{field_name}"
        for schema_name, schema in schemas.items()
        if schema_name.endswith("Input")
        for field_name, field_schema in schema["properties"].items()
        if not has_limits(field_schema)
    ]

    assert unlimited_fields == []


def test_no_schema_has_a_generated_name(schemas):
    assert [name for name in schemas if not name.isalnum()] == []
