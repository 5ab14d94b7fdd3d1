export const home = {
  greeting: 'Hi, {{name}}',
  upcoming: 'Coming up',
  nextGame: 'Next game',
  nextEvent: 'Next up',
  noTeamTitle: 'Find your team',
  noTeamMessage: 'Join a team or start your own. Your games and reminders will show up here.',
  nothingElse: 'Nothing else is planned yet.',
} as const;
