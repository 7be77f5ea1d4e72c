"""What the route walk knows about each kind of resource. Files in `resources` register them."""

import importlib
import pkgutil
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class Resource:
    # Takes the owning Member, an admin, and returns the new resource's id.
    create: Callable
    is_visible_to_team: bool


resources: dict[str, Resource] = {}
# Routes that take no session token, by operation id, each with what protects it instead.
public_operations: dict[str, str] = {}
# Valid bodies, by operation id, where the one generated from the schema is not.
body_builders: dict[str, Callable] = {}


def register_resource(parameter_name, *, is_visible_to_team=False):
    def register_factory(create):
        resources[parameter_name] = Resource(create, is_visible_to_team)
        return create

    return register_factory


def register_body(operation_id):
    """The builder takes the owning Member and the path parameters, and returns the JSON body."""

    def register_builder(build):
        body_builders[operation_id] = build
        return build

    return register_builder


def load_resources():
    for module in pkgutil.iter_modules([str(Path(__file__).with_name("resources"))]):
        importlib.import_module(f"tests.access.resources.{module.name}")
