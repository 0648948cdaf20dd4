export { photoConverter } from './photoConverter';
export type { PhotoFields } from './convertPhoto';
