import { join } from 'node:path';

export const inProject = (...parts: string[]): string => join(import.meta.dirname, '../..', ...parts);
