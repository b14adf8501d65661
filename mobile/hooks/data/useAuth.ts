import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type {
  LogInRequest,
  PasswordResetConfirmation,
  ProviderName,
  SignUpRequest,
} from '../../api/types.gen';
import type { SignInOptions } from '../../services/auth/authService';
import type { SessionState } from '../../stores/sessionStore';
import { useServices } from '../useServices';

type AuthMutation<Variables = void> = UseMutationResult<void, Error, Variables>;

const NO_SIGN_IN_OPTIONS: SignInOptions = { providers: [], hasPasswordReset: false };

export function useSession(): SessionState {
  return useStore(useServices().sessionStore);
}

export function useSignInOptions(): SignInOptions {
  const { auth } = useServices();
  const { data } = useQuery({ queryKey: ['signInOptions'], queryFn: auth.getSignInOptions });
  return data ?? NO_SIGN_IN_OPTIONS;
}

export function useSignIn(): AuthMutation<LogInRequest> {
  return useMutation({ mutationFn: useServices().auth.signIn });
}

export function useSignUp(): AuthMutation<SignUpRequest> {
  return useMutation({ mutationFn: useServices().auth.signUp });
}

export function usePlatformSignIn(): AuthMutation<ProviderName> {
  return useMutation({ mutationFn: useServices().auth.signInWithProvider });
}

export function useRequestPasswordReset(): AuthMutation<string> {
  return useMutation({ mutationFn: useServices().auth.requestPasswordReset });
}

export function useConfirmPasswordReset(): AuthMutation<PasswordResetConfirmation> {
  return useMutation({ mutationFn: useServices().auth.confirmPasswordReset });
}

export function useSignOut(): AuthMutation {
  return useMutation({ mutationFn: useServices().auth.signOut });
}

export function useDeleteAccount(): AuthMutation {
  return useMutation({ mutationFn: useServices().auth.deleteAccount });
}
