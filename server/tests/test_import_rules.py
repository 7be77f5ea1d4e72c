import ast
from graphlib import TopologicalSorter
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parents[1] / "ledgerline"
MODULES_PREFIX = "ledgerline.modules."


def list_imports(directory):
    """Return (importing file, imported dotted name) for each import below `directory`."""
    imports = []
    for path in directory.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text())):
            if isinstance(node, ast.Import):
                imports += [(path, alias.name) for alias in node.names]
            elif isinstance(node, ast.ImportFrom):
                imports += [(path, f"{node.module}.{alias.name}") for alias in node.names]
    return imports


def get_module_name(dotted_name):
    return dotted_name.removeprefix(MODULES_PREFIX).split(".")[0]


def test_production_code_imports_nothing_from_development_code():
    imports = list_imports(PACKAGE_DIRECTORY)

    assert [item for item in imports if item[1].startswith(("dev.", "tests.", "benchmarks."))] == []


def test_core_and_providers_import_no_module():
    imports = list_imports(PACKAGE_DIRECTORY / "core") + list_imports(
        PACKAGE_DIRECTORY / "providers"
    )

    assert [item for item in imports if item[1].startswith(MODULES_PREFIX)] == []


def test_only_a_router_imports_a_router_and_nothing_imports_tasks():
    violations = [
        (path, name)
        for path, name in list_imports(PACKAGE_DIRECTORY / "modules")
        if name.startswith(MODULES_PREFIX)
        and (
            name.split(".")[3] == "tasks"
            or (name.split(".")[3] == "router" and path.stem != "router")
        )
    ]

    assert violations == []


def test_modules_have_no_import_cycle():
    dependencies = {
        directory.name: {
            get_module_name(name)
            for _, name in list_imports(directory)
            if name.startswith(MODULES_PREFIX)
        }
        - {directory.name}
        for directory in (PACKAGE_DIRECTORY / "modules").iterdir()
        if directory.is_dir()
    }

    assert set(TopologicalSorter(dependencies).static_order()) == set(dependencies)
