from tests.access.registry import register_resource
from tests.support.automations import create_automation
from tests.support.contact_imports import upload_csv


@register_resource("automation_id")
def create_automation_id(owner):
    return create_automation(owner, "birthday")["id"]


@register_resource("import_id")
def create_import_id(owner):
    return upload_csv(owner, "Name,Phone\nRuth Feldman,5165550193")["id"]
