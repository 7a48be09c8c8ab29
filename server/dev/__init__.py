"""Development tooling. Production code imports nothing from here."""
