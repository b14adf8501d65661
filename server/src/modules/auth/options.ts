import type { Dependencies } from '../../dependencies.js';
import type { PlatformProvider } from './platform/providers.js';
import type { AuthOptions, ProviderName } from './schemas.js';

function describeProvider(provider?: PlatformProvider): AuthOptions[ProviderName] {
  return {
    iosClientId: provider?.iosClientId ?? null,
    hasBrowserFlow: provider?.browserClientId !== undefined,
  };
}

export function getAuthOptions({ mailer, platformProviders }: Dependencies): AuthOptions {
  return {
    hasPasswordReset: mailer !== null,
    apple: describeProvider(platformProviders.apple),
    google: describeProvider(platformProviders.google),
  };
}
