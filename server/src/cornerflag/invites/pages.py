from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from cornerflag.core.codes import normalize_code
from cornerflag.core.database import RequestTransaction
from cornerflag.teams.memberships import select_team_by_invite_code
from cornerflag.web.rendering import render_page

router = APIRouter()


@router.get("/join/{invite_code}")
async def show_invite(tx: RequestTransaction, invite_code: str) -> HTMLResponse:
    team = await tx.session.scalar(select_team_by_invite_code(normalize_code(invite_code)))
    if team is None or team.invite_code_expires_at <= tx.now:
        return render_page(
            "notice.html", status_code=404, title="Invite expired", message="Ask the manager for a new link."
        )
    return render_page(
        "invite.html",
        title=f"Join {team.name}",
        message="You've been invited to the team.",
        invite_code=team.invite_code,
    )
