"""Development tooling. The production server runs with this directory deleted."""
