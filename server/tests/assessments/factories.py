COMMENT = "Led the checkout work with care"


def build_assessment(**fields):
    return {"score": 4, "comment": COMMENT, **fields}


async def post_assessment(client, member, **fields):
    return await client.post(f"/members/{member.id}/assessments", json=build_assessment(**fields))


async def create_assessment(client, member, **fields):
    return await client.fetch_json("POST", f"/members/{member.id}/assessments", build_assessment(**fields))
