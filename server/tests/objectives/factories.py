def build_key_result(**fields):
    return {"title": "Signed retail clients", "start": 0, "target": 10, **fields}


def build_objective(department_id=None, **fields):
    return {
        "scope": "team" if department_id else "company",
        "departmentId": department_id,
        "title": "Become the first choice for food retail",
        "period": "2027-Q2",
        "keyResults": [build_key_result()],
        **fields,
    }


async def create_objective(client, department_id=None, **fields):
    return await client.fetch_json("POST", "/objectives", build_objective(department_id, **fields))


def get_check_ins_path(objective):
    return f"/key-results/{objective['keyResults'][0]['id']}/check-ins"


async def create_check_in(client, objective, value):
    """Check in on the first key result of `objective`."""
    return await client.fetch_json("POST", get_check_ins_path(objective), {"value": value})


async def reload_objective(client, objective):
    return await client.fetch_json("GET", f"/objectives/{objective['id']}")


async def patch_objective(client, objective, **fields):
    body = {"updatedAt": objective["updatedAt"], **fields}
    return await client.patch(f"/objectives/{objective['id']}", json=body)
