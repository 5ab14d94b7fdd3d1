export const notifications = {
  title: 'Notifications',
  unread: 'New',
  emptyTitle: "You're all caught up",
  emptyMessage: 'Reminders, schedule changes and invites will show up here.',
  chooseKinds: 'Choose what you hear about',
  answerFailed: "Your answer wasn't sent. {{reason}}",
  permission: {
    title: 'Never miss a kick-off',
    reason: "Allow notifications and we'll remind you 24 hours and 2 hours before you play.",
    accept: 'Turn on reminders',
    dismiss: 'Not now',
    denied: 'Reminders are off, so you could miss a game.',
    turnOn: 'Turn on',
  },
  settings: {
    title: 'Notification settings',
    games: 'Games',
    community: 'Community',
    footnote:
      "Anything you switch off is still listed in Notifications, without an alert. We'll always email you when a game moves or is called off.",
  },
  kinds: {
    reminder: { title: 'Reminders', description: '24 h and 2 h before you play' },
    schedule: { title: 'Schedule changes', description: 'New, moved and cancelled events' },
    availabilityRequest: { title: 'Nudges', description: 'When your team needs a reply' },
    booking: { title: 'Bookings', description: 'Payments and refunds' },
    team: { title: 'Teams', description: 'Invites, requests and roles' },
    league: { title: 'Leagues', description: 'Entries, results and announcements' },
    rating: { title: 'Ratings', description: 'Games that are ready to rate' },
    friend: { title: 'Friends', description: 'Friend requests' },
    chat: { title: 'Chats', description: 'New messages' },
  },
} as const;
