export const offline = {
  answerWaiting: "Your answer will send when you're back online",
  answerSending: 'Sending your answer…',
  waiting: 'Waiting',
  rejected: {
    setAnswer: "Your “{{answer}}” for {{title}} wasn't saved",
    setUntitledAnswer: "Your “{{answer}}” to a reminder wasn't saved",
    saveActivity: "Your activity on {{date}} wasn't saved",
    deleteActivity: "Your activity on {{date}} wasn't deleted",
    saveWithoutFixture: 'Save without the fixture',
    dismiss: 'Dismiss',
  },
  signOut: {
    title: 'Sign out and lose changes?',
    message_one: "{{count}} change hasn't been sent yet. If you sign out now, it will be lost.",
    message_other:
      "{{count}} changes haven't been sent yet. If you sign out now, they will be lost.",
    confirm: 'Sign out anyway',
  },
} as const;
