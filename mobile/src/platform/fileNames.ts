const NAME_MAX_BYTES = 255;

const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/** The nearest name that a file system takes: no separators, and at most 255 bytes with its extension. */
export function nameOnDisk(name: string): string {
  const flat = name.replace(/[/\\\p{Cc}\p{Cs}]/gu, '_');
  const extension = /\.\w{1,8}$/.exec(flat)?.[0] ?? '';
  const stem = [...flat.slice(0, flat.length - extension.length)];
  while (byteLength(stem.join('') + extension) > NAME_MAX_BYTES) stem.pop();
  return stem.join('') + extension;
}
