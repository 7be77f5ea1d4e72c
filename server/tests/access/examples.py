"""Generates a minimal valid value from an OpenAPI schema."""

from uuid import uuid4

STRINGS_BY_FORMAT = {
    "date": "2027-01-14",
    "date-time": "2027-01-14T15:00:00Z",
    "email": "someone@example.com",
    "uri": "https://example.com/",
}


def generate_example(schema, components):
    if "$ref" in schema:
        return generate_example(components[schema["$ref"].rpartition("/")[2]], components)
    if "const" in schema:
        return schema["const"]
    if choices := schema.get("examples") or schema.get("enum"):
        return choices[0]
    if variants := schema.get("anyOf") or schema.get("oneOf"):
        return generate_example(variants[0], components)
    match schema["type"]:
        case "object":
            return {
                name: generate_example(schema["properties"][name], components)
                for name in schema.get("required", [])
            }
        case "array":
            return [generate_example(schema["items"], components)] * schema.get("minItems", 0)
        case "integer" | "number":
            return schema.get("minimum", 1)
        case "boolean":
            return True
    if schema.get("format") == "uuid":
        return str(uuid4())
    return STRINGS_BY_FORMAT.get(schema.get("format"), "x" * schema.get("minLength", 1))
