from dataclasses import dataclass, field


@dataclass
class RouteExample:
    """A valid request to one operation, by the workspace's Admin.

    Each `tests/<domain>/route_examples.py` has one `async def <operation id>(workspace)` per operation.
    """

    path: str
    body: dict | None = None
    # Extra arguments of httpx's `request`, such as `params` or `files`.
    options: dict = field(default_factory=dict)

    async def send_request(self, client, method):
        return await client.request(method, self.path, json=self.body, **self.options)
