import importlib
import importlib.util
import pkgutil
from types import ModuleType

MODULES_PACKAGE = "ledgerline.modules"
# Core files that declare tables.
CORE_MODEL_FILES = ("events", "idempotency", "jobs", "rate_limits")


def import_from_each_module(file_name: str) -> list[ModuleType]:
    """Import `ledgerline.modules.<domain>.<file_name>` for each domain that has that file."""
    package = importlib.import_module(MODULES_PACKAGE)
    import_paths = [
        f"{MODULES_PACKAGE}.{domain.name}.{file_name}"
        for domain in pkgutil.iter_modules(package.__path__)
    ]
    return [
        importlib.import_module(path) for path in import_paths if importlib.util.find_spec(path)
    ]


def import_all_models() -> None:
    for file_name in CORE_MODEL_FILES:
        importlib.import_module(f"ledgerline.core.{file_name}")
    import_from_each_module("models")
