"""The seeded accounts that a developer signs in with."""

LOGIN_PASSWORD = "cornerflag"
LOGIN_EMAILS = {
    "player": "player@example.com",
    "manager": "manager@example.com",
    "league_admin": "admin@example.com",
    "operator": "operator@example.com",
}
