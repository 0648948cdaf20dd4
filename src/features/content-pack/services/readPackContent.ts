import { PACK_DOCUMENT_NAMES, type PackContent, type PackDocumentName } from '@yamabiko/schema';

import type { PackFileStore } from '@/adapters';

import { PackInstallError } from '../domain/packInstallError';

/** @throws PackInstallError when the document is missing or malformed. Other errors may be transient. */
export async function readPackDocument(
  packFileStore: PackFileStore,
  directoryName: string,
  name: PackDocumentName,
): Promise<unknown> {
  const path = `${directoryName}/${name}.json`;
  const text = await packFileStore.readText(path).catch(async (error: unknown) => {
    if (await packFileStore.hasFile(path)) throw error;
    throw new PackInstallError('invalidContent', `${path} is missing`, error);
  });
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new PackInstallError('invalidContent', `${path} is not JSON`, error);
  }
}

/** Parses the documents of a pack that was validated when it was installed. */
export async function readPackContent(
  packFileStore: PackFileStore,
  directoryName: string,
): Promise<PackContent> {
  const entries = await Promise.all(
    PACK_DOCUMENT_NAMES.map(async (name) => [
      name,
      await readPackDocument(packFileStore, directoryName, name),
    ]),
  );
  return Object.fromEntries(entries);
}
