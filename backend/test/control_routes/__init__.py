"""Routes under /_test that let the app's tests control the server. Each module exports a `router`."""
