import ast
from graphlib import TopologicalSorter
from pathlib import Path

import centroid

PACKAGE_DIRECTORY = Path(centroid.__file__).parent

# A package or top-level module imports only from the rows below its own.
LAYERS = [
    {"cli"},
    {"production"},
    {"app", "scheduler"},
    {"accounts", "moderation", "operations", "scans", "suggestions"},
    {"photos", "registrations"},
    {"events", "points", "saved_people"},
    {"members", "notifications"},
    {"realtime"},
    {"auth", "images", "migrations"},
    {"dependencies"},
    {"context"},
    {"gateways", "models"},
    {"core"},
]
LAYER_INDEXES = {name: index for index, names in enumerate(LAYERS) for name in names}


def list_imported_names(path):
    """Return `a.b` for `import a.b`, and both `a` and `a.b` for `from a import b`."""
    names = set()
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.Import):
            names.update(alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            names.update(f"{node.module}.{alias.name}" for alias in node.names)
            names.add(node.module)
    return names


def get_module_name(path):
    return ".".join(path.relative_to(PACKAGE_DIRECTORY.parent).with_suffix("").parts)


IMPORTS_BY_MODULE = {
    get_module_name(path): list_imported_names(path) for path in PACKAGE_DIRECTORY.rglob("*.py")
}
IMPORTS = [(module, name) for module, names in IMPORTS_BY_MODULE.items() for name in names]


def is_allowed_import(module, imported_name):
    importer, imported = module.split(".")[1], imported_name.split(".")[1]
    return importer == imported or LAYER_INDEXES[importer] < LAYER_INDEXES[imported]


def test_packages_import_only_from_lower_layers():
    internal_imports = [(module, name) for module, name in IMPORTS if name.startswith("centroid.")]

    assert [pair for pair in internal_imports if not is_allowed_import(*pair)] == []


def test_modules_import_no_cycle():
    # Sorting raises CycleError, which names the modules of a cycle.
    assert set(TopologicalSorter(IMPORTS_BY_MODULE).static_order()) >= IMPORTS_BY_MODULE.keys()


def test_package_imports_no_development_code():
    imported_packages = {name.partition(".")[0] for _, name in IMPORTS}

    assert imported_packages & {"benchmarks", "dev", "tests"} == set()
