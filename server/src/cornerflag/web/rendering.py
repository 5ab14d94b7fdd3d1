"""Renders the few public web pages."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

# A page's URL can hold a reset token or an invite code.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}

environment = Environment(loader=PackageLoader("cornerflag.web"), autoescape=True, undefined=StrictUndefined)


def render_page(template_name: str, *, status_code: int = 200, **context: object) -> HTMLResponse:
    return HTMLResponse(environment.get_template(template_name).render(context), status_code, PAGE_HEADERS)
