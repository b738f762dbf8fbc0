from test.access.matrix import MEMBER_AND_COACH, AccessCase, prepare_member_query
from test.factories.images import build_upload
from test.factories.progress import build_goal, create_goal, create_measurement, create_photo

MEMBERS = {"member", "other_member"}
RECORD_FACTORIES = {
    "goals": create_goal,
    "measurements": lambda client: create_measurement(client, 85),
    "photos": create_photo,
}


def build_creation_case(path, **request):
    async def prepare_request(_actors):
        return request

    return AccessCase("POST", path, MEMBERS, prepare_request)


def build_record_case(method, path, allowed, **request):
    async def prepare_request(actors):
        record = await RECORD_FACTORIES[path.split("/")[1]](actors.member)
        return {"url": path.format(id=record["id"])} | request

    return AccessCase(method, path, allowed, prepare_request)


async def prepare_series_url(actors):
    return {"url": "/measurement-series/weightKg"} | await prepare_member_query(actors)


CASES = [
    *(AccessCase("GET", f"/{name}", MEMBER_AND_COACH, prepare_member_query) for name in RECORD_FACTORIES),
    *(build_record_case("DELETE", f"/{name}/{{id}}", {"member"}) for name in RECORD_FACTORIES),
    AccessCase("GET", "/measurement-series/{metric}", MEMBER_AND_COACH, prepare_series_url),
    build_creation_case("/goals", json=build_goal()),
    build_creation_case("/measurements", json={"metric": "weightKg", "value": 85}),
    build_creation_case("/photos", files=build_upload(), data={"pose": "front"}),
    build_record_case("PUT", "/goals/{id}", {"member"}, json=build_goal()),
    build_record_case("PATCH", "/goals/{id}", {"member"}, json={"status": "abandoned"}),
    build_record_case("PATCH", "/measurements/{id}", {"member"}, json={"value": 84}),
    build_record_case("PATCH", "/photos/{id}", {"member"}, json={"pose": "side"}),
    build_record_case("GET", "/photos/{id}/file", MEMBER_AND_COACH),
    build_record_case("GET", "/photos/{id}/file", MEMBER_AND_COACH, params={"size": "thumbnail"}),
]
