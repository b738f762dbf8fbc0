from test.factories.nutrition import save_food
from topset.foods.service import RECENT_FOOD_COUNT


async def test_each_name_appears_once_with_its_latest_portion(member):
    latest_oats = await save_food(member, name="oats", grams=80, date="2024-03-12")
    await save_food(member, name="Oats", grams=60, date="2024-03-10")
    banana = await save_food(member, name="Banana", date="2024-03-11")

    assert await member.list_items("/recent-foods") == [latest_oats, banana]


async def test_oldest_food_is_omitted_beyond_limit(member):
    await save_food(member, name="Oldest", date="2024-01-01")
    names = {(await save_food(member, name=f"Food {index}"))["name"] for index in range(RECENT_FOOD_COUNT)}

    assert {food["name"] for food in await member.list_items("/recent-foods")} == names


async def test_foods_of_other_members_are_omitted(member, create_client):
    await save_food(await create_client())

    assert await member.list_items("/recent-foods") == []
