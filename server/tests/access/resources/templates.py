from tests.access.registry import register_resource
from tests.support.templates import create_template


@register_resource("template_id")
def create_template_id(owner):
    return create_template(owner)["id"]
