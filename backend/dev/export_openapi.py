"""Print the OpenAPI document. Needs no database."""

import json

from dev.app import create_dev_app
from dev.settings import DevSettings

if __name__ == "__main__":
    print(json.dumps(create_dev_app(DevSettings()).openapi(), indent=2))
