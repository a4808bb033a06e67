import { resetRequestSchema } from '@class-notes/shared/accounts';
import { createResetLink } from '../auth/resetLinks';
import { type Config, OperatorError } from '../config';
import { openExistingServices, withStore } from './dataFolder';

export function printResetLink(config: Config, email: string): Promise<void> {
  return withStore(openExistingServices(config), async (services) => {
    const { data } = resetRequestSchema.safeParse({ email });
    const link = data && (await createResetLink(services, data.email));
    if (!link) throw new OperatorError(`No account has the address ${email}.`);
    console.log(link);
  });
}
