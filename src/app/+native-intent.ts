import { routeFor } from '@/features/incoming/route-for';

export function redirectSystemPath({ path }: { path: string }): string | Promise<string> {
  // Links pass straight through, so that an ordinary launch loads no file code.
  return /^(file|content):/.test(path) ? routeFor(path) : path;
}
