"""The tables. Any feature may read any table; only the feature that owns one writes it."""
