import { z } from 'zod';
import { EMAIL_MAX_CHARS, PASSWORD_MAX_CHARS, PASSWORD_MIN_CHARS } from './limits';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .min(1, 'required')
  .max(EMAIL_MAX_CHARS, `tooLong:${EMAIL_MAX_CHARS}`)
  .regex(/^[^\s@,;<>"\p{Cc}]+@[^\s@,;<>"\p{Cc}]+\.[^\s@.,;<>"\p{Cc}]+$/u, 'invalidEmail');

// Keyboards differ in how they compose accents, so passwords are normalised.
const passwordSchema = z.string().normalize('NFC').max(PASSWORD_MAX_CHARS, `tooLong:${PASSWORD_MAX_CHARS}`);
const newPasswordSchema = passwordSchema.min(PASSWORD_MIN_CHARS, `tooShort:${PASSWORD_MIN_CHARS}`);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema.min(1, 'required') });
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmSchema = z.object({
  token: z.string().min(1).max(200),
  password: newPasswordSchema,
});

const userSchema = z.object({ id: z.string(), email: z.string(), createdAt: z.string() });
export const signedInSchema = z.object({ token: z.string(), user: userSchema });

/** `GET /info`: lets the app tell this product's server from any other, before sign-in. */
export const serverInfoSchema = z.object({
  product: z.literal('class-notes'),
  signUpOpen: z.boolean(),
  sendsMail: z.boolean(),
});

/** `GET /account/storage` */
export const storageUseSchema = z.object({ usedBytes: z.number(), capBytes: z.number() });

export type Credentials = z.output<typeof signInSchema>;
export type AccountUser = z.output<typeof userSchema>;
export type SignedIn = z.output<typeof signedInSchema>;
export type ServerInfo = z.output<typeof serverInfoSchema>;
export type StorageUse = z.output<typeof storageUseSchema>;
