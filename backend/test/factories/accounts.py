import re
from uuid import uuid4

NEW_PASSWORD = "a newly chosen password"
MEMBERSHIP = {"planName": "Monthly", "startDate": "2020-01-01", "endDate": None, "status": "active"}


def generate_email():
    return f"invited-{uuid4().hex[:12]}@example.com"


def build_account(role="member", **overrides):
    membership = MEMBERSHIP if role == "member" else None
    return {"role": role, "name": "Lena Conti", "email": generate_email(), "membership": membership} | overrides


async def invite_user(staff, **overrides):
    """Return the path of the new account."""
    response = await staff.post("/users", json=build_account(**overrides))
    assert response.status_code == 201, response.text
    return f"/users/{response.json()['id']}"


def extract_code(text):
    return re.search(r"code=([\w-]+)", text)[1]


def get_latest_code(mailer):
    return extract_code(mailer.sent_mails[-1].text)


async def post_password(client, code, password=NEW_PASSWORD):
    return await client.post("/auth/set-password", json={"code": code, "password": password})


async def post_password_reset(client, email):
    return await client.post("/auth/password-reset", json={"email": email})


async def get_pass_code(member):
    return (await member.get_json("/me"))["membership"]["passCode"]
