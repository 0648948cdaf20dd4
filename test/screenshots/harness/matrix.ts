/** The variants of each state. A comma-separated environment variable narrows each dimension. */
import { PHONE_CONTEXT_OPTIONS } from '../../browser/fixtures/chromium';

export const VIEWPORT_SIZES = {
  small: { width: 320, height: 568 },
  phone: PHONE_CONTEXT_OPTIONS.viewport,
  tablet: { width: 820, height: 1180 },
  /** With text at 200%. */
  largeText: { width: 320, height: 700 },
};

export const LOCALES = { en: 'en-US', ja: 'ja-JP' };

export interface StateVariant {
  scenarioName: string;
  stateName: string;
  language: keyof typeof LOCALES;
  colorScheme: 'light' | 'dark';
  viewportName: keyof typeof VIEWPORT_SIZES;
}

function selectValues<Value extends string>(variableName: string, values: Value[]): Value[] {
  const { env: environment } = process;
  const selection: string | undefined = environment[variableName];
  if (!selection) return values;
  return selection.split(',').map((name) => {
    const value = values.find((candidate) => candidate === name.trim());
    if (!value)
      throw new Error(`${variableName}: expected ${values.join(' or ')}, received "${name}"`);
    return value;
  });
}

export const LANGUAGES = selectValues('SCREENSHOT_LANGUAGES', ['en', 'ja']);
export const COLOR_SCHEMES = selectValues('SCREENSHOT_SCHEMES', ['light', 'dark']);
export const VIEWPORT_NAMES = selectValues('SCREENSHOT_VIEWPORTS', [
  'phone',
  'small',
  'tablet',
  'largeText',
]);
