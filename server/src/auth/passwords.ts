import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** With r = 8 and p = 3, this is one of the scrypt settings that OWASP recommends. It takes 32 MB. */
export const PASSWORD_COST = 2 ** 15;

function derive(password: string, salt: string, cost: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const options = { N: cost, r: 8, p: 3, maxmem: 256 * 1024 * 1024 };
    scrypt(password, salt, 32, options, (error, key) => (error ? reject(error) : resolve(key)));
  });
}

export async function hashPassword(password: string, cost: number): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost, salt, key.toString('base64url')].join('$');
}

export async function matchesHash(password: string, hash: string): Promise<boolean> {
  const [, cost, salt = '', key = ''] = hash.split('$');
  return timingSafeEqual(await derive(password, salt, Number(cost)), Buffer.from(key, 'base64url'));
}
