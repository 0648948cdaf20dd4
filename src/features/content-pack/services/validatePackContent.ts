import {
  findReferenceProblems,
  formatReferenceProblem,
  PACK_DOCUMENT_NAMES,
  type PackContent,
  packContentSchema,
} from '@yamabiko/schema';
import type { z } from 'zod';

import type { PackFileStore } from '@/adapters';

import { readPackDocument } from './readPackContent';
import type { TimeSlicer } from './timeSlicer';
import { assertSupportedFormat, PackInstallError } from '../domain/packInstallError';

function assertValid(schema: z.ZodType, value: unknown, location: string): void {
  const { error } = schema.safeParse(value);
  if (error) throw new PackInstallError('invalidContent', `${location} is invalid`, error);
}

/** Reads a staged pack's documents, and validates each record and every reference. */
export async function validatePackContent(
  packFileStore: PackFileStore,
  directoryName: string,
  timeSlicer: TimeSlicer,
): Promise<PackContent> {
  const documents: Record<string, unknown> = {};
  for (const name of PACK_DOCUMENT_NAMES) {
    const document = await readPackDocument(packFileStore, directoryName, name);
    if (name === 'park') assertSupportedFormat(document);
    if (name === 'park' || !Array.isArray(document)) {
      assertValid(packContentSchema.shape[name], document, name);
    } else {
      for (const [index, record] of document.entries()) {
        await timeSlicer.yieldIfNeeded();
        assertValid(packContentSchema.shape[name].element, record, `${name}[${index}]`);
      }
    }
    documents[name] = document;
  }
  const content = documents as PackContent;
  await timeSlicer.yieldIfNeeded();
  const [problem] = findReferenceProblems(content);
  if (problem) throw new PackInstallError('invalidContent', formatReferenceProblem(problem));
  return content;
}
