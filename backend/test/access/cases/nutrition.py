from test.access.matrix import MEMBER_AND_COACH, AccessCase, prepare_member_query
from test.factories.nutrition import FOOD_DATE, build_target, save_food


async def prepare_day_query(actors):
    return {"params": {"memberId": str(actors.member.user.id), "date": FOOD_DATE}}


async def prepare_food_edit(actors):
    food = await save_food(actors.member)
    return {"url": f"/foods/{food['id']}", "json": food}


async def prepare_food_url(actors):
    return {"url": (await prepare_food_edit(actors))["url"]}


async def prepare_target(actors):
    return {"json": build_target(actors.member)}


CASES = [
    AccessCase("GET", "/foods", MEMBER_AND_COACH, prepare_day_query),
    AccessCase("PUT", "/foods/{id}", {"member"}, prepare_food_edit),
    AccessCase("DELETE", "/foods/{id}", {"member"}, prepare_food_url),
    AccessCase("GET", "/recent-foods", {"member", "other_member"}),
    AccessCase("GET", "/nutrition-targets", MEMBER_AND_COACH, prepare_member_query),
    AccessCase("POST", "/nutrition-targets", {"coach"}, prepare_target),
]
