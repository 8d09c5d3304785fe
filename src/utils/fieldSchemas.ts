import * as z from 'zod';

import { API_LIMITS } from '@/constants/apiLimits.generated';

const PASSWORD_LIMITS = API_LIMITS.PasswordRequest.password;

export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter a valid email address');

export const PASSWORD_HINT = `Use ${PASSWORD_LIMITS.minLength} to ${PASSWORD_LIMITS.maxLength} characters`;

export const newPasswordSchema = z
  .string()
  .min(PASSWORD_LIMITS.minLength, PASSWORD_HINT)
  .max(PASSWORD_LIMITS.maxLength, PASSWORD_HINT);

export const displayNameSchema = buildTextSchema(
  API_LIMITS.ProfilePatch.display_name,
  'Enter your name',
);

/** The field is required when `requiredText` is given. */
export function buildTextSchema(
  { maxLength }: { maxLength: number },
  requiredText?: string,
): z.ZodString {
  const schema = z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
  return requiredText ? schema.min(1, requiredText) : schema;
}

/** The value stays text, as the input holds it. */
export function buildIntegerSchema({
  minimum,
  maximum,
}: {
  minimum: number;
  maximum: number;
}): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum,
      `Enter a number from ${minimum} to ${maximum}`,
    );
}
