import { fileURLToPath } from 'node:url';

/** This file and its bundle (in dist/server) both lie two folders below the package root. */
export function builtFile(name: string): string {
  return fileURLToPath(new URL(`../../dist/server/${name}`, import.meta.url));
}
