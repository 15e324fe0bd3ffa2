import type { AppDependencies } from '../../dependencies.ts';
import { COMMAND_LINE_ACTOR } from '../../staff/audit.ts';
import { importRegionFile } from '../files/importRegionFile.ts';
import type { RegionFileInput } from '../files/regionFile.ts';
import { activateFiles } from '../files/versions.ts';
import { importRegionDirectory } from '../importRegionDirectory.ts';
import { listRegionDirectory } from '../listRegionDirectory.ts';

/** Imports and activates a file, and waits until `dependencies.region` answers from it. */
export async function loadRegionFile(dependencies: AppDependencies, input: RegionFileInput) {
  const { file } = await importRegionFile(dependencies, COMMAND_LINE_ACTOR, input);
  await activateFiles(dependencies, COMMAND_LINE_ACTOR, [file.id]);
  await dependencies.region.refresh();
  return file;
}

export async function loadRegionDirectory(dependencies: AppDependencies, directory: string) {
  const result = await importRegionDirectory(dependencies, await listRegionDirectory(directory));
  await dependencies.region.refresh();
  return result;
}
