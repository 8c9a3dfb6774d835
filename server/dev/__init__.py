"""Development tooling: the dev entry point, stand-ins and demo data. Not part of the package."""
