"""One module per feature. Each exports `CASES`, with at least one `AccessCase` for each of its routes."""
