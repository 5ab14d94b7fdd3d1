"""Builds a schemathesis.toml that mixes existing ids and plausible values into the generated requests.

A generated id never exists, so without these most requests would be refused before they reach a service.
"""

import json

KNOWN_VALUE_PROBABILITY = 0.8


def list_known_values(resources):
    """Return pairs of parameter names and the values that they share."""
    ids = resources.path_parameters
    team_ids = [ids["team_id"], ids["opponent_team_id"]]
    user_ids = [ids["user_id"], resources.owner.id]
    fixture_ids = [ids["fixture_id"], ids["scheduled_fixture_id"]]
    return [
        (["body.teamId", "body.homeTeamId", "body.winnerTeamId"], [ids["team_id"]]),
        (["body.awayTeamId", "body.otherTeamId"], [ids["opponent_team_id"]]),
        (["body.scorers[*].teamId", "body.results[*].scorers[*].teamId"], team_ids),
        (["body.scorers[*].userId", "body.results[*].scorers[*].userId", "body.slots[*].userId"], user_ids),
        (["body.userId", "body.userIds[*]", "body.playerId", "body.ratings[*].rateeId"], user_ids),
        (["body.fixtureId", "body.results[*].fixtureId"], fixture_ids),
        (["body.messageId", "query.afterId", "query.beforeId"], [ids["message_id"]]),
        (["body.targetId"], [ids["user_id"], ids["team_id"], ids["venue_id"], ids["message_id"]]),
        (["body.cityId", "query.cityId"], [ids["city_id"]]),
        (["body.venueId"], [ids["venue_id"]]),
        (["body.pitchId"], [ids["pitch_id"]]),
        (["query.leagueId"], [ids["league_id"]]),
        (["body.timezone"], ["Europe/London", "Pacific/Kiritimati"]),
        (["body.currency"], ["GBP", "JPY", "KWD"]),
        (["body.date", "query.date", "query.today"], ["2027-02-28", "2027-03-01", "2027-03-28"]),
        (["body.startsAt", "body.firstKickoffAt", "query.startsAt"], ["2027-03-06T18:00:00Z", "2027-03-06T19:00:00Z"]),
        (["body.endsAt"], ["2027-03-06T20:00:00Z"]),
    ]


def build_fuzz_config(resources):
    ids = resources.path_parameters
    path_values = {name: [value] for name, value in ids.items()}
    path_values |= {"fixture_id": [ids["fixture_id"], ids["scheduled_fixture_id"]], "round_number": [1, 2]}
    path_values["conversation_id"].append(ids["league_id"])
    bindings = [([f"path.{name}"], values, 1.0) for name, values in path_values.items()]
    bindings += [(names, values, KNOWN_VALUE_PROBABILITY) for names, values in list_known_values(resources)]

    dictionary_lines, parameter_lines = ["[dictionaries]"], ["[parameters]"]
    for index, (names, values, probability) in enumerate(bindings):
        dictionary_lines.append(f"values_{index} = {{ values = {json.dumps(values)} }}")
        binding = f'{{ dictionary = "values_{index}", probability = {probability} }}'
        parameter_lines += [f'"{name}" = {binding}' for name in names]
    return "\n".join(dictionary_lines + parameter_lines)
