def build_kpi(**fields):
    return {"name": "New clients", "target": 20, **fields}


async def create_kpi(client, **fields):
    return await client.fetch_json("POST", "/kpis", build_kpi(**fields))


async def put_value(client, kpi, date, value, **fields):
    return await client.put(f"/kpis/{kpi['id']}/values/{date}", json={"value": value, **fields})
