from uuid import uuid4

from test.factories.workouts import build_timestamp

FOOD_DATE = "2024-03-10"


def build_food(**overrides):
    """Build the body of PUT /foods/{id}, plus its `id`."""
    return {
        "id": str(uuid4()),
        "date": FOOD_DATE,
        "meal": "breakfast",
        "name": "Oats with whey",
        "grams": 320,
        "kcal": None,
        "proteinG": 30,
        "carbsG": 50,
        "fatG": 10,
        "updatedAt": build_timestamp(0),
    } | overrides


async def put_food(client, **overrides):
    food = build_food(**overrides)
    return await client.put(f"/foods/{food['id']}", json=food)


async def save_food(client, **overrides):
    response = await put_food(client, **overrides)
    assert response.status_code == 200, response.text
    return response.json()


def build_target(member, **overrides):
    amounts = {"kcal": 2000, "proteinG": 150, "carbsG": 200, "fatG": 65}
    return {"memberId": str(member.user.id), "validFrom": "2024-03-01"} | amounts | overrides
