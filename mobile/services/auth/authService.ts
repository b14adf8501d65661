import * as sdk from '../../api/sdk.gen';
import type {
  AuthSession,
  LogInRequest,
  PasswordResetConfirmation,
  ProviderName,
  SignUpRequest,
} from '../../api/types.gen';
import type { Operation } from '../api/apiClient';
import type { CoreServices } from '../coreServices';
import type { SessionManager } from './sessionManager';

export interface SignInOptions {
  /** The providers that both the server and this device support. */
  providers: ProviderName[];
  hasPasswordReset: boolean;
}

export interface AuthService {
  getSignInOptions(): Promise<SignInOptions>;
  signIn(request: LogInRequest): Promise<void>;
  signUp(request: SignUpRequest): Promise<void>;
  /** Resolves without a session when the user cancels. */
  signInWithProvider(provider: ProviderName): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(confirmation: PasswordResetConfirmation): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAuthService(core: CoreServices, sessions: SessionManager): AuthService {
  const { config, platform, publicApi } = core;

  async function authenticate(operation: Operation<AuthSession>): Promise<void> {
    await sessions.startSession(await publicApi.sendRequest(operation));
  }

  return {
    async getSignInOptions() {
      const authOptions = await publicApi.sendRequest(sdk.getAuthOptions<true>);
      return {
        providers: platform.identity.getSupportedProviders(authOptions),
        hasPasswordReset: authOptions.hasPasswordReset,
      };
    },

    signIn: (body) => authenticate((options) => sdk.logIn({ ...options, body })),

    signUp(request) {
      const body = { units: platform.locale.getDistanceUnits(), ...request };
      return authenticate((options) => sdk.signUp({ ...options, body }));
    },

    async signInWithProvider(provider) {
      const body = await platform.identity.requestCredential({
        provider,
        authOptions: await publicApi.sendRequest(sdk.getAuthOptions<true>),
        apiUrl: config.apiUrl,
        createNonce: async () => (await publicApi.sendRequest(sdk.createPlatformNonce<true>)).nonce,
      });
      if (body) await authenticate((options) => sdk.signInWithPlatform({ ...options, body }));
    },

    async requestPasswordReset(email) {
      await publicApi.sendRequest((options) =>
        sdk.requestPasswordReset({ ...options, body: { email } }),
      );
    },

    confirmPasswordReset: (body) =>
      authenticate((options) => sdk.confirmPasswordReset({ ...options, body })),

    signOut: sessions.endSession,

    async deleteAccount() {
      await sessions.accountStore.getState().api.sendRequest(sdk.deleteAccount<true>);
      await sessions.endSession();
    },
  };
}
