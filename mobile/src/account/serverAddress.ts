import { z } from 'zod';

const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])$/;

/** Takes an address as people type or paste it, and gives its origin. */
export function serverAddressSchema(allowPlainHttp: boolean): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform((typed, context) => {
      const refuse = (message: string): never => {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      };
      const [, scheme, name, port = ''] =
        /^(?:(https?):\/\/)?([\p{L}\p{N}.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#](?!\/)\S*)?$/u.exec(
          typed.toLowerCase(),
        ) ?? [];
      if (!name) return refuse('malformedAddress');
      const isLoopback = LOOPBACK.test(name);
      const protocol = scheme ?? (isLoopback ? 'http' : 'https');
      if (protocol === 'http' && !isLoopback && !allowPlainHttp) return refuse('addressNeedsHttps');
      const isDefaultPort = port === (protocol === 'https' ? ':443' : ':80');
      return `${protocol}://${name}${isDefaultPort ? '' : port}`;
    });
}
