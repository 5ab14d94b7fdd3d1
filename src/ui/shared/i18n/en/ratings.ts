export const ratings = {};

export const ratingsErrors = {
  no_shared_fixture: 'You can only rate players who were on the team sheet with you.',
  rating_window_closed: 'The 14 days to rate this game are over.',
  fixture_not_played: "That game hasn't been played.",
  not_fixture_member: 'Only members of the two teams can be on the team sheet.',
  appearance_removed: 'You were taken off this team sheet. Ask your manager to put you back.',
  appearance_rated: 'This player has ratings in this game, so only a league admin can change that.',
  duplicate_appearance: "That player is already on the other team's sheet.",
  ranking_cursor_expired: 'The rankings have been updated. Pull down to refresh.',
};
