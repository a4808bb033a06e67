import type { ParseKeys } from 'i18next';
import { ZodError } from 'zod';
import { isDiskFull, Refusal } from '../db/refusal';
import { i18n } from './index';

/** Words a schema's rule code, such as `tooLong:60`. Any other message passes through. */
export function describeRule(rule: string | undefined): string | undefined {
  if (rule === undefined) return undefined;
  const [code, limit] = rule.split(':');
  const key = `rules.${code}` as 'rules.tooLong';
  const worded: string = i18n.t(key, { limit: Number(limit) });
  return i18n.exists(`rules.${code}`) ? worded : rule;
}

/** A message fit to show, for anything that was thrown. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return i18n.t(`refusals.${error.code}` as ParseKeys, error.values);
  if (error instanceof ZodError) return describeRule(error.issues[0]?.message) ?? error.message;
  if (isDiskFull(error)) return i18n.t('refusals.diskFull');
  return error instanceof Error ? error.message : String(error);
}
