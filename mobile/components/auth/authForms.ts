import { z } from 'zod';
import { zLogInRequest, zPasswordResetConfirmation, zSignUpRequest } from '../../api/zod.gen';
import { ApiError } from '../../services/api/errors';
import { describeRequestError } from '../app/requestErrors';

/** Applies the server's `rule` to a field and words a failure for the runner. */
function createField(rule: z.ZodType, message: string, base = z.string().trim()): z.ZodString {
  return base.refine((value) => rule.safeParse(value).success, message);
}

const { displayName: nameRule, password: passwordRule } = zSignUpRequest.shape;

export const PASSWORD_HINT = `At least ${passwordRule.minLength} characters.`;

const emailField = createField(
  zLogInRequest.shape.email,
  'Enter an email address like name@example.com.',
);

// Spaces are part of a password, so it is not trimmed.
const newPasswordField = createField(
  passwordRule,
  `Use ${passwordRule.minLength} to ${passwordRule.maxLength} characters.`,
  z.string(),
);

export const signInFormSchema = z.object({
  email: emailField,
  password: createField(zLogInRequest.shape.password, 'Enter your password.', z.string()),
});

export const signUpFormSchema = z.object({
  displayName: createField(nameRule, `Enter a name of up to ${nameRule.maxLength} characters.`),
  email: emailField,
  password: newPasswordField,
});

export const resetRequestFormSchema = z.object({ email: emailField });

export const newPasswordFormSchema = z.object({
  code: createField(zPasswordResetConfirmation.shape.code, 'Enter the code from the email.'),
  password: newPasswordField,
});

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
} as const;

/** For a field whose return key moves to the next field while the keyboard stays open. */
export const NEXT_INPUT_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
  invalid_credentials: 'That email and password don’t match. Check them and try again.',
  email_taken: 'That email already has an account. Sign in instead.',
  display_name_rejected: 'Choose a different name. Other runners will see and hear it.',
  invalid_reset_code: 'That code is wrong or has expired. Check it, or send a new one.',
};

export function describeAuthError(error: Error): string {
  const message = error instanceof ApiError ? MESSAGES_BY_ERROR_CODE[error.code] : undefined;
  return message ?? describeRequestError(error);
}
