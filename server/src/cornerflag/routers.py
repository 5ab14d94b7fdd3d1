"""Every feature's HTTP routes, web pages and Socket.IO handlers."""

from fastapi import APIRouter

from cornerflag.auth.router import router as auth_router
from cornerflag.cities.router import router as cities_router
from cornerflag.photos.router import router as photos_router
from cornerflag.player_search.router import router as player_search_router
from cornerflag.profiles.router import router as profiles_router
from cornerflag.realtime.socket_handlers import register_socket_handlers as register_realtime_handlers
from cornerflag.teams.router import router as teams_router

API_ROUTERS: list[APIRouter] = [
    auth_router,
    cities_router,
    photos_router,
    player_search_router,
    profiles_router,
    teams_router,
]
PAGE_ROUTERS: list[APIRouter] = []
SOCKET_HANDLER_REGISTRATIONS = [register_realtime_handlers]
