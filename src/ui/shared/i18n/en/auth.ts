export const auth = {
  headline: 'Your team, your league, your pitch.',
  tagline: 'Local football, all in one place.',
  email: 'Email',
  emailInvalid: 'Enter an email like sam@example.com.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  passwordRule: 'Use at least 8 characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  newHere: 'New here?',
  createAccount: 'Create an account',
  signUpHeadline: 'Get in the game',
  signUpTagline: 'Join your team, follow your league and book a pitch.',
  signUp: 'Create account',
} as const;

export const authErrors = {
  account_suspended: 'This account has been suspended for breaking the community rules.',
  email_already_registered: 'You already have an account with this email. Sign in instead.',
  invalid_credentials: "That email and password don't match.",
} as const;
