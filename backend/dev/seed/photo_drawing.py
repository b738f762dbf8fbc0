"""Flat illustrations of an athlete in gym clothes. An x coordinate is an offset from the image's centre line."""

from io import BytesIO

from PIL import Image, ImageDraw

from topset.photos.models import Pose

WIDTH, HEIGHT = 900, 1200
FLOOR_Y = 1010
FLOOR_COLOR, SHADOW_COLOR = "#D9C3A5", "#C4AC8C"
SKIN_COLOR, ARM_COLOR, HAIR_COLOR = "#9A6240", "#A56B47", "#241A17"
SHIRT_COLOR, SLEEVE_COLOR, TROUSER_COLOR = "#12796F", "#0F6B62", "#26324D"

# The x and y of a body part's axis, and the part's radius there.
Joint = tuple[float, float, float]


def draw_circle(canvas: ImageDraw.ImageDraw, color: str, joint: Joint) -> None:
    x, y, radius = joint
    canvas.circle((WIDTH / 2 + x, y), radius, color)


def draw_body_part(canvas: ImageDraw.ImageDraw, color: str, start: Joint, control: Joint, end: Joint) -> None:
    """Sweep a circle along a quadratic Bézier curve, which interpolates the radius too."""
    for step in range(81):
        fraction = step / 80
        x, y, radius = (
            (1 - fraction) ** 2 * start[axis] + 2 * fraction * (1 - fraction) * control[axis] + fraction**2 * end[axis]
            for axis in range(3)
        )
        draw_circle(canvas, color, (x, y, radius))


def draw_shirt(canvas: ImageDraw.ImageDraw, chest_radius: float, waist_radius: float, hip_radius: float) -> None:
    outline = [(34, 322), (chest_radius - 12, 342), (chest_radius, 420), (waist_radius, 530), (hip_radius, 630)]
    mirrored_outline = [(-x, y) for x, y in reversed(outline)]
    canvas.polygon([(WIDTH / 2 + x, y) for x, y in outline + mirrored_outline], SHIRT_COLOR)
    draw_body_part(canvas, SKIN_COLOR, (0, 270, 24), (0, 300, 24), (0, 320, 30))


def draw_front_or_back(canvas: ImageDraw.ImageDraw, is_front: bool, extra_width: float) -> None:
    for side in (-1, 1):
        hip = (side * 44, 640, 52 + extra_width / 2)
        draw_body_part(canvas, TROUSER_COLOR, hip, (side * 56, 820, 42), (side * 56, 1040, 20))
        draw_body_part(canvas, "white", (side * 56, 1058, 25), (side * 62, 1072, 27), (side * 78, 1080, 20))
    draw_shirt(canvas, 92, 70 + extra_width, 97 + extra_width / 2)
    for side in (-1, 1):
        draw_body_part(canvas, ARM_COLOR, (side * 96, 380, 27), (side * 146, 510, 23), (side * 150, 660, 15))
        draw_circle(canvas, ARM_COLOR, (side * 150, 676, 21))
        draw_body_part(canvas, SLEEVE_COLOR, (side * 82, 370, 32), (side * 104, 380, 32), (side * 112, 424, 30))
    draw_circle(canvas, HAIR_COLOR, (0, 200, 92))
    if is_front:
        draw_body_part(canvas, SKIN_COLOR, (0, 222, 56), (0, 240, 55), (0, 254, 44))
        for side in (-1, 1):
            draw_circle(canvas, HAIR_COLOR, (side * 21, 228, 6))
        canvas.chord((WIDTH / 2 - 19, 246, WIDTH / 2 + 19, 274), 0, 180, "white")


def draw_side(canvas: ImageDraw.ImageDraw, extra_width: float) -> None:
    draw_body_part(canvas, TROUSER_COLOR, (0, 642, 62 + extra_width / 2), (16, 820, 42), (-8, 1040, 21))
    draw_body_part(canvas, "white", (-8, 1066, 27), (20, 1072, 22), (66, 1078, 15))
    draw_shirt(canvas, 64, 48 + extra_width, 63 + extra_width / 2)
    draw_body_part(canvas, ARM_COLOR, (-6, 380, 27), (-24, 520, 23), (16, 660, 15))
    draw_circle(canvas, ARM_COLOR, (20, 676, 21))
    draw_body_part(canvas, SLEEVE_COLOR, (-4, 384, 34), (-8, 400, 34), (-11, 428, 31))
    draw_circle(canvas, HAIR_COLOR, (-20, 198, 88))
    draw_body_part(canvas, SKIN_COLOR, (22, 222, 46), (22, 240, 47), (26, 260, 35))
    draw_circle(canvas, SKIN_COLOR, (68, 242, 9))
    draw_circle(canvas, HAIR_COLOR, (46, 226, 6))


def draw_progress_photo(pose: Pose, wall_color: str, extra_width: float) -> BytesIO:
    image = Image.new("RGB", (WIDTH, HEIGHT), wall_color)
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, FLOOR_Y - 24, WIDTH, FLOOR_Y), "white")
    canvas.rectangle((0, FLOOR_Y, WIDTH, HEIGHT), FLOOR_COLOR)
    canvas.ellipse((WIDTH / 2 - 170, 1062, WIDTH / 2 + 170, 1118), SHADOW_COLOR)
    if pose is Pose.SIDE:
        draw_side(canvas, extra_width)
    else:
        draw_front_or_back(canvas, pose is Pose.FRONT, extra_width)
    output = BytesIO()
    image.save(output, "JPEG", quality=95)
    return output
