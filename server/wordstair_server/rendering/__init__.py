"""Rendering of catalog clips into the database, on demand or in bulk."""
