from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageDraw
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.club import SeedClub
from topset.core.settings import Settings
from topset.profile.avatars import replace_avatar


class Portrait(NamedTuple):
    background_color: str
    skin_color: str
    hair_color: str
    shirt_color: str
    hair_bounds: tuple[int, int, int, int]


def draw_portrait(portrait: Portrait) -> BytesIO:
    image = Image.new("RGB", (800, 800), portrait.background_color)
    canvas = ImageDraw.Draw(image)
    canvas.ellipse(portrait.hair_bounds, portrait.hair_color)
    canvas.ellipse((110, 590, 690, 1050), portrait.shirt_color)
    canvas.rounded_rectangle((335, 470, 465, 665), 65, portrait.skin_color)
    canvas.ellipse((255, 200, 545, 555), portrait.skin_color)
    canvas.chord((250, 170, 550, 450), 185, 350, portrait.hair_color)
    for eye_x in (345, 455):
        canvas.circle((eye_x, 375), 14, "#241A17")
    canvas.chord((350, 420, 450, 490), 0, 180, "white")
    output = BytesIO()
    image.save(output, "JPEG", quality=95)
    return output


async def seed_avatars(session: AsyncSession, settings: Settings, club: SeedClub) -> None:
    portraits = [
        (club.member, Portrait("#FFD9B8", "#9A6240", "#241A17", "#12796F", (185, 95, 615, 505))),
        (club.coach, Portrait("#CFE6FA", "#F0C3A0", "#A9743A", "#26324D", (240, 150, 560, 440))),
        (club.clients[0], Portrait("#D8F0DC", "#D49E73", "#33241C", "#B5402F", (235, 140, 565, 440))),
        (club.clients[1], Portrait("#FADCE6", "#BC8459", "#1C1719", "#4B3FA8", (215, 145, 585, 720))),
    ]
    for user, portrait in portraits:
        await replace_avatar(session, settings, user, draw_portrait(portrait))
