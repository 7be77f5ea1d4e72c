"""Walks every route in the OpenAPI document, so a new route is covered without a new test.

A route with a new path parameter fails here until a file in `resources` registers it.
"""

import re
from dataclasses import dataclass
from uuid import uuid4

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

    def generate_parameters(self, location):
        return {
            parameter["name"]: generate_example(parameter["schema"], COMPONENTS)
            for parameter in self.operation.get("parameters", [])
            if parameter["in"] == location and parameter["required"]
        }

    def send_request(self, caller, owner=None, resource_ids=None):
        path_parameters = self.generate_parameters("path") | (resource_ids or {})
        content = self.operation.get("requestBody", {}).get("content", {}).get("application/json")
        body = content and generate_example(content["schema"], COMPONENTS)
        if owner and self.id in registry.body_builders:
            body = registry.body_builders[self.id](owner, path_parameters)
        path = self.path.format(**path_parameters)
        return caller.request(
            self.method, path, params=self.generate_parameters("query"), json=body
        )

    def create_resources(self, owner):
        return {name: registry.resources[name].create(owner) for name in self.resource_names}


ROUTES = [
    Route(method.upper(), path, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in registry.public_operations
]
RESOURCE_ROUTES = [route for route in ROUTES if route.resource_names]
PRIVATE_RESOURCE_ROUTES = [
    route
    for route in RESOURCE_ROUTES
    if not all(registry.resources[name].is_visible_to_team for name in route.resource_names)
]
LIST_ROUTES = [
    route
    for route in ROUTES
    if route.method == "GET" and not route.resource_names and "security" in route.operation
]


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", routes, ids=lambda route: route.id)


def create_every_resource(owner):
    return {name: resource.create(owner) for name, resource in registry.resources.items()}


def read_every_list(member):
    return "".join(route.send_request(member).text for route in LIST_ROUTES)


@parametrize_routes(ROUTES)
def test_route_refuses_a_request_without_a_token(client, route):
    resource_ids = {name: uuid4() for name in route.resource_names}

    assert route.send_request(client, resource_ids=resource_ids).status_code == 401


@parametrize_routes([route for route in ROUTES if route.is_for_admins])
def test_admin_route_refuses_a_member(advisor, route):
    assert route.send_request(advisor).status_code == 403


@parametrize_routes(RESOURCE_ROUTES)
def test_resource_is_reachable_by_its_owner(admin, route):
    """Shows that the 404s below come from the access check and not from a malformed request."""
    response = route.send_request(admin, admin, route.create_resources(admin))

    assert response.status_code not in (401, 404), response.text


@parametrize_routes([route for route in PRIVATE_RESOURCE_ROUTES if not route.is_for_admins])
def test_private_resource_is_not_found_by_a_teammate(admin, teammate, route):
    response = route.send_request(teammate, admin, route.create_resources(admin))

    assert response.status_code == 404, response.text


@parametrize_routes(RESOURCE_ROUTES)
def test_resource_is_not_found_by_another_firm(admin, other_firm_admin, route):
    response = route.send_request(other_firm_admin, admin, route.create_resources(admin))

    assert response.status_code == 404, response.text


def test_no_list_shows_a_private_resource_to_a_teammate(admin, teammate):
    private_ids = {
        name: resource_id
        for name, resource_id in create_every_resource(admin).items()
        if not registry.resources[name].is_visible_to_team
    }

    visible_text = read_every_list(teammate) + str(teammate.list_events())

    assert [name for name, value in private_ids.items() if value in visible_text] == []


def test_no_list_shows_any_resource_to_another_firm(admin, other_firm_admin):
    resource_ids = create_every_resource(admin)

    visible_text = read_every_list(other_firm_admin) + str(other_firm_admin.list_events())

    assert [name for name, value in resource_ids.items() if value in visible_text] == []
