export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  readTokens: () => Promise<AuthTokens | null>;
  /** Null removes the stored tokens. */
  writeTokens: (tokens: AuthTokens | null) => Promise<void>;
}
