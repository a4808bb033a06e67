import { expect, onTestFinished, test } from 'vitest';
import { buildCommand } from './support/builtCommand';
import { killWhileWriting } from './support/killing';

test('killing the server during pushes and uploads loses nothing that it had confirmed', async () => {
  const command = await buildCommand();
  onTestFinished(() => command.remove());
  const { pushes, uploads, losses } = await killWhileWriting(command, 5);
  expect(Math.min(pushes, uploads)).toBeGreaterThanOrEqual(5);
  expect(losses).toEqual([]);
}, 120_000);
