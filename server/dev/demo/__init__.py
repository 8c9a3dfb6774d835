"""An invented community. Its people, companies and venues do not exist."""
