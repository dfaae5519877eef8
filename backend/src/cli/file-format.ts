import { extname } from 'node:path';

/** By the file's ending. A name without one gets the first format. */
export function formatOf<F extends string>(path: string, formats: readonly [F, ...F[]]): F {
  const ending = extname(path).slice(1).toLowerCase() || formats[0];
  const format = formats.find((one) => one === ending);
  if (format) return format;
  throw new Error(`The file's name must end in ${formats.map((one) => `.${one}`).join(' or ')}.`);
}
