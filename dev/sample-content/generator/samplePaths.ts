import { join } from 'node:path';

export const GENERATOR_DIRECTORY = import.meta.dirname;
export const SAMPLE_CONTENT_DIRECTORY = join(GENERATOR_DIRECTORY, '..', 'content');
