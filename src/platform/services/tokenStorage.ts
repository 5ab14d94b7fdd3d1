export type Credentials = { userId: string; token: string };

export type TokenStorage = {
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
};
