"""Every feature's HTTP routes, web pages and Socket.IO handlers."""

from fastapi import APIRouter

from cornerflag.accounts.router import router as accounts_router
from cornerflag.activities.router import router as activities_router
from cornerflag.app_links.pages import router as app_links_page_router
from cornerflag.appearances.router import router as appearances_router
from cornerflag.auth.pages import router as auth_page_router
from cornerflag.auth.router import router as auth_router
from cornerflag.blocks.router import router as blocks_router
from cornerflag.bookings.router import router as bookings_router
from cornerflag.calendars.pages import router as calendars_page_router
from cornerflag.calendars.router import router as calendars_router
from cornerflag.chat.router import router as chat_router
from cornerflag.chat.socket_handlers import register_socket_handlers as register_chat_handlers
from cornerflag.cities.router import router as cities_router
from cornerflag.dream_teams.router import router as dream_teams_router
from cornerflag.events.router import router as events_router
from cornerflag.fixtures.router import router as fixtures_router
from cornerflag.friends.router import router as friends_router
from cornerflag.home.router import router as home_router
from cornerflag.invites.pages import router as invites_page_router
from cornerflag.invites.router import router as invites_router
from cornerflag.league_directory.router import router as league_directory_router
from cornerflag.league_entries.router import router as league_entries_router
from cornerflag.leagues.router import router as leagues_router
from cornerflag.notifications.router import router as notifications_router
from cornerflag.photos.router import router as photos_router
from cornerflag.player_search.router import router as player_search_router
from cornerflag.players.router import router as players_router
from cornerflag.pro_players.router import router as pro_players_router
from cornerflag.profiles.router import router as profiles_router
from cornerflag.rankings.router import router as rankings_router
from cornerflag.ratings.router import router as ratings_router
from cornerflag.realtime.socket_handlers import register_socket_handlers as register_realtime_handlers
from cornerflag.reminders.router import router as reminders_router
from cornerflag.reports.router import router as reports_router
from cornerflag.standings.router import router as standings_router
from cornerflag.stats.router import router as stats_router
from cornerflag.team_closure.router import router as team_closure_router
from cornerflag.teams.router import router as teams_router
from cornerflag.venue_admin.router import router as venue_admin_router
from cornerflag.venue_search.router import router as venue_search_router
from cornerflag.venues.router import router as venues_router

API_ROUTERS: list[APIRouter] = [
    accounts_router,
    activities_router,
    appearances_router,
    auth_router,
    blocks_router,
    bookings_router,
    calendars_router,
    chat_router,
    cities_router,
    dream_teams_router,
    events_router,
    fixtures_router,
    friends_router,
    home_router,
    invites_router,
    league_directory_router,
    league_entries_router,
    leagues_router,
    notifications_router,
    photos_router,
    player_search_router,
    players_router,
    pro_players_router,
    profiles_router,
    rankings_router,
    ratings_router,
    reminders_router,
    reports_router,
    standings_router,
    stats_router,
    team_closure_router,
    teams_router,
    venue_admin_router,
    venue_search_router,
    venues_router,
]
PAGE_ROUTERS: list[APIRouter] = [app_links_page_router, auth_page_router, calendars_page_router, invites_page_router]
SOCKET_HANDLER_REGISTRATIONS = [register_chat_handlers, register_realtime_handlers]
