"""Walks every route in the OpenAPI document, so a new route is covered without a new test.

A route with a new path parameter fails here until a file in `resources` registers it.
"""

from uuid import uuid4

from tests.access import registry
from tests.access.routes import PROTECTED_ROUTES, parametrize_routes, read_every_list

RESOURCE_ROUTES = [route for route in PROTECTED_ROUTES if route.resource_names]
PRIVATE_RESOURCE_ROUTES = [
    route
    for route in RESOURCE_ROUTES
    if not all(registry.resources[name].is_visible_to_team for name in route.resource_names)
]


def create_every_resource(owner):
    return {name: resource.create(owner) for name, resource in registry.resources.items()}


@parametrize_routes(PROTECTED_ROUTES)
def test_route_refuses_a_request_without_a_token(client, route):
    resource_ids = {name: uuid4() for name in route.resource_names}

    assert route.send_request(client, resource_ids=resource_ids).status_code == 401


@parametrize_routes([route for route in PROTECTED_ROUTES if route.is_for_admins])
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
