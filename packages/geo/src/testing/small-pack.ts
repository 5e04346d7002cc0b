import { buildPack } from '../pack/build.ts';
import { writePack } from '../pack/store.ts';
import { starterSource } from '../starter/index.ts';

/** Writes the starter map as an imported pack, for a server that will not start without one. */
export function writeSmallPack(folder: string): Promise<void> {
  return writePack(folder, buildPack(starterSource()));
}
