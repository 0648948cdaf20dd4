export type { CallFields } from './convertRecording';
export { createRecordingConverter } from './recordingConverter';
