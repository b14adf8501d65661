import type { AuthOptions, PlatformCredential, ProviderName } from '../api/types.gen';

export interface CredentialRequest {
  provider: ProviderName;
  authOptions: AuthOptions;
  /** The server that hosts the browser flow. */
  apiUrl: string;
  /** Fetches the single-use nonce for the ID token flow. */
  createNonce(): Promise<string>;
}

export interface IdentityProvider {
  /** The providers that work on this device with the server's `authOptions`. */
  getSupportedProviders(authOptions: AuthOptions): ProviderName[];
  /** Resolves with null when the user cancels. */
  requestCredential(request: CredentialRequest): Promise<PlatformCredential | null>;
}
