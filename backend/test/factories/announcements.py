def build_announcement(**overrides):
    return {"title": "Holiday hours", "body": "We close at 14:00.", "published": True} | overrides


async def create_announcement(staff, **overrides):
    return await staff.create_resource("/announcements", json=build_announcement(**overrides))


async def update_announcement(staff, announcement, **overrides):
    response = await staff.put(f"/announcements/{announcement['id']}", json=build_announcement(**overrides))
    assert response.status_code == 200, response.text
    return response.json()
