/** The first report of each stage has a `completedCount` of 0. */
export interface BuildProgress {
  /** `converting` counts photos, recordings and routes; `archiving` counts zip files. */
  stage: 'converting' | 'archiving';
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: BuildProgress) => void;

/** Returns the function that counts one completed item. */
export function startProgress(
  stage: BuildProgress['stage'],
  totalCount: number,
  onProgress: ProgressListener | undefined,
): () => void {
  let completedCount = 0;
  onProgress?.({ stage, completedCount, totalCount });
  return () => onProgress?.({ stage, completedCount: ++completedCount, totalCount });
}
