from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from topset.core.settings import Settings
from topset.mail.gateway import Mail
from topset.password_codes.codes import format_code, is_complete_code
from topset.password_codes.purposes import CodePurpose
from topset.users.models import User

LANDING_PAGE_PATH = "/set-password"

TEMPLATES = Environment(
    loader=PackageLoader("topset.password_codes"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_code_mail(user: User, code: str, purpose: CodePurpose, settings: Settings) -> Mail:
    subject = purpose.subject.format(club_name=settings.club_name)
    context = {
        "title": subject,
        "club_name": settings.club_name,
        "name": user.name,
        "role": user.role,
        "code": code,
        "link": settings.build_public_url(f"{LANDING_PAGE_PATH}?code={code}"),
        "lifetime": purpose.lifetime_text,
    }
    return Mail(
        recipient=user.email,
        subject=subject,
        text=TEMPLATES.get_template(f"{purpose.template_name}.txt").render(context),
        html=TEMPLATES.get_template(f"{purpose.template_name}.html").render(context),
    )


def render_landing_page(code: str, settings: Settings) -> str:
    template = TEMPLATES.get_template("landing_page.html" if is_complete_code(code) else "incomplete_link.html")
    return template.render(title="Choose your password", club_name=settings.club_name, code=format_code(code))
