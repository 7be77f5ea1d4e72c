"""Sends each route a valid request with one field at a time replaced by an extreme value."""

import json
from uuid import uuid4

from tests.access.routes import ALL_ROUTES, COMPONENTS, parametrize_routes

VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31", "2027-02-30"],
    "date-time": ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", "2027-01-14T10:00:00"],
    "uuid": ["00000000-0000-0000-0000-000000000000"],
}
STRINGS = ["", " ", "\x00", "\ud83d", "a\r\nb", "{0} {x.y} %s \\", "x" * 20_000]
NUMBERS = [-1, 0, 2**31, 10**30]


def resolve_schema(schema):
    if "$ref" in schema:
        return resolve_schema(COMPONENTS[schema["$ref"].rpartition("/")[2]])
    variants = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(variants[0]) if variants else schema


def list_extreme_values(field_schema):
    schema = resolve_schema(field_schema)
    if "enum" in schema:
        return schema["enum"]
    if schema.get("format") in VALUES_BY_FORMAT:
        return VALUES_BY_FORMAT[schema["format"]]
    match schema.get("type"):
        case "string":
            return [*STRINGS, "😀" * min(schema.get("maxLength", 300), 5000)]
        case "integer" | "number":
            return NUMBERS
        case "boolean":
            return [True, False]
        case "array":
            return [[], *([value, value] for value in list_extreme_values(schema["items"]))]
    return [{}]


def generate_requests(route, valid_request):
    for parameter in route.list_parameters("query"):
        for value in list_extreme_values(parameter["schema"]):
            # A URL cannot carry a lone surrogate.
            if "\\ud83d'" not in ascii(value):
                yield valid_request | {
                    "params": valid_request["params"] | {parameter["name"]: value}
                }
    fields = resolve_schema(route.body_schema or {}).get("properties", {})
    for name, schema in fields.items():
        for value in [None, *list_extreme_values(schema)]:
            new_id = {"id": str(uuid4())} if "id" in fields else {}
            yield valid_request | {"json": valid_request["json"] | new_id | {name: value}}


@parametrize_routes(
    [route for route in ALL_ROUTES if route.body_schema or route.list_parameters("query")]
)
def test_extreme_input_causes_no_server_error(admin, run_workers, route):
    valid_request = route.build_request(admin, route.create_resources(admin))

    statuses = {
        admin.request(
            route.method,
            request["path"],
            params=request["params"],
            content=json.dumps(request["json"]) if route.body_schema else None,
            headers={"Content-Type": "application/json"},
            follow_redirects=False,
        ).status_code
        for request in generate_requests(route, valid_request)
    }
    run_workers()

    assert 500 not in statuses
