from dataclasses import dataclass, field
from typing import Annotated, Any, TypeVar

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from pydantic import ValidationError

from crewday.accounts.schemas import MIN_PASSWORD_LENGTH
from crewday.core.catalogs import load_catalog
from crewday.core.error_handlers import get_field_code
from crewday.core.schemas import Locale, Schema
from crewday.mail.settings import get_mail_settings
from crewday.pages.security import create_csrf_token, get_csrf_nonce, is_valid_csrf_token, protect_response

FormT = TypeVar("FormT", bound=Schema)

FORM_METHODS = ["GET", "POST"]
LANGUAGE_NAMES = {Locale.EN: "English", Locale.UK: "Українська", Locale.PL: "Polski"}
STATUS_CODES_BY_FORM_ERROR = {"csrf": 403, "rate_limited": 429}

templates = Environment(loader=PackageLoader("crewday.pages"), autoescape=True, undefined=StrictUndefined)


def find_locale(language_tags: str) -> Locale | None:
    """Return the first supported language in a list such as `pl-PL,pl;q=0.9,en;q=0.8`."""
    languages = [tag.split(";")[0].split("-")[0].strip().lower() for tag in language_tags.split(",")]
    return next((Locale(language) for language in languages if language in LANGUAGE_NAMES), None)


@dataclass
class PageContext:
    """One request to a page: its language, the submitted values and their errors."""

    request: Request
    csrf_nonce: str
    default_locale: Locale
    values: dict[str, str]
    field_errors: dict[str, str] = field(default_factory=dict)
    form_error: str | None = None

    @property
    def locale(self) -> Locale:
        return find_locale(self.request.query_params.get("lang", "")) or self.default_locale

    def parse_form(self, schema: type[FormT]) -> FormT | None:
        """Return the submitted form if it is valid. Otherwise record its errors, if any, and return None."""
        if self.request.method != "POST":
            return None
        if not is_valid_csrf_token(self.csrf_nonce, self.values.get("csrfToken", "")):
            self.form_error = "csrf"
            return None
        try:
            return schema.model_validate(self.values)
        except ValidationError as error:
            for detail in error.errors():
                name = str(detail["loc"][0])
                self.field_errors[name] = get_field_code(detail) if self.values.get(name) else "required"
            return None

    def render_form(self, name: str, **context: Any) -> HTMLResponse:
        """Render the template and the catalog section called `name`."""
        default_status_code = 422 if self.field_errors else 200
        status_code = STATUS_CODES_BY_FORM_ERROR.get(self.form_error or "", default_status_code)
        return self.render_template(name, name, status_code, context)

    def render_notice(
        self, section: str, *, icon: str, status_code: int = 200, **context: Any
    ) -> HTMLResponse:
        return self.render_template("notice", section, status_code, {"icon": icon, **context})

    def render_template(
        self, name: str, section: str, status_code: int, context: dict[str, Any]
    ) -> HTMLResponse:
        catalog = load_catalog("crewday.pages", self.locale)
        html = templates.get_template(f"{name}.html").render(
            context,
            page=self,
            catalog=catalog,
            text={key: template.format(**context) for key, template in catalog[section].items()},
            csrf_token=create_csrf_token(self.csrf_nonce),
            language_names=LANGUAGE_NAMES,
            min_password_length=MIN_PASSWORD_LENGTH,
            public_origin=get_mail_settings().public_origin,
        )
        response = HTMLResponse(html, status_code)
        protect_response(response, self.csrf_nonce)
        return response


async def build_page_context(request: Request) -> PageContext:
    form = await request.form(max_files=0)
    return PageContext(
        request,
        csrf_nonce=get_csrf_nonce(request),
        default_locale=find_locale(request.headers.get("accept-language", "")) or Locale.EN,
        values={name: str(value) for name, value in form.items()},
    )


CurrentPage = Annotated[PageContext, Depends(build_page_context)]
