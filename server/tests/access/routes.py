"""Every route of the OpenAPI document, and valid requests for it."""

import re
from dataclasses import dataclass

import pytest

from ledgerline.application import build_openapi_document
from tests.access import registry
from tests.access.examples import generate_example

registry.load_resources()
DOCUMENT = build_openapi_document()
COMPONENTS = DOCUMENT["components"]["schemas"]


@dataclass
class Route:
    method: str
    path: str
    operation: dict

    @property
    def id(self):
        return self.operation["operationId"]

    @property
    def resource_names(self):
        return re.findall(r"\{(\w+_id)\}", self.path)

    @property
    def is_for_admins(self):
        return self.path.startswith("/admin")

    @property
    def body_schema(self):
        content = self.operation.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema")

    def list_parameters(self, location):
        return [item for item in self.operation.get("parameters", []) if item["in"] == location]

    def generate_parameters(self, location):
        return {
            parameter["name"]: generate_example(parameter["schema"], COMPONENTS)
            for parameter in self.list_parameters(location)
            if parameter["required"]
        }

    def build_request(self, owner=None, resource_ids=None):
        """Return the keyword arguments of a valid request."""
        path_parameters = self.generate_parameters("path") | (resource_ids or {})
        body = self.body_schema and generate_example(self.body_schema, COMPONENTS)
        if owner and self.id in registry.body_builders:
            body = registry.body_builders[self.id](owner, path_parameters)
        path = self.path.format(**path_parameters)
        return {"path": path, "params": self.generate_parameters("query"), "json": body}

    def send_request(self, caller, owner=None, resource_ids=None):
        request = self.build_request(owner, resource_ids)
        return caller.request(self.method, request.pop("path"), **request)

    def create_resources(self, owner):
        return {name: registry.resources[name].create(owner) for name in self.resource_names}


ALL_ROUTES = [
    Route(method.upper(), path, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
PROTECTED_ROUTES = [route for route in ALL_ROUTES if route.id not in registry.public_operations]
LIST_ROUTES = [
    route
    for route in PROTECTED_ROUTES
    if route.method == "GET" and not route.resource_names and "security" in route.operation
]


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", routes, ids=lambda route: route.id)


def read_every_list(member):
    return "".join(route.send_request(member).text for route in LIST_ROUTES)
