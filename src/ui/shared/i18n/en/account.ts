export const account = {
  setup: {
    step: 'Step {{step}} of {{stepCount}}',
    continue: 'Continue',
    finish: 'Finish',
    identityTitle: 'Who are you?',
    identityMessage: 'Your teammates will see this name.',
    playingTitle: 'How do you play?',
    playingMessage: 'This puts you on the right leaderboard.',
    communityTitle: 'Where do you play?',
    communityMessage: "We'll show you teams, leagues and pitches there.",
  },
  displayName: 'Name',
  displayNameRule: 'Use 2 to 40 characters.',
  birthYear: 'Year of birth (optional)',
  birthYearHint: 'Only you see this.',
  noBirthYear: 'Prefer not to say',
  position: 'Position',
  positionRequired: 'Choose your position.',
  foot: 'Stronger foot',
  feet: { L: 'Left', R: 'Right', B: 'Both' },
  cityRequired: 'Choose your city.',
  visibility: 'Who can see your profile',
  visibilities: { public: 'Everyone', friends: 'Friends only' },
  publicDescription: 'Scouts can find you, and your name shows in the rankings.',
  friendsDescription: 'Teammates still see your name, photo and position.',
  minorHint: 'Profiles stay friends-only until the year after you turn 18.',
} as const;

export const accountErrors = {
  below_minimum_age: 'You need to be at least 13 to use Cornerflag.',
} as const;
