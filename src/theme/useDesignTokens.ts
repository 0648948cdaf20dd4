import { createContext, createElement, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type ColorTokens, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface DesignTokens {
  scheme: 'light' | 'dark';
  colors: ColorTokens;
}

type ThemedStyles<Styles> = Record<DesignTokens['scheme'], Styles>;

const LIGHT_TOKENS: DesignTokens = { scheme: 'light', colors: LIGHT_COLORS };
const DARK_TOKENS: DesignTokens = { scheme: 'dark', colors: DARK_COLORS };

const DesignTokensContext = createContext(LIGHT_TOKENS);

/** Subscribes to the system colour scheme once for the whole tree. */
export function DesignTokensProvider({ children }: { children: ReactNode }): ReactElement {
  const value = useColorScheme() === 'dark' ? DARK_TOKENS : LIGHT_TOKENS;
  return createElement(DesignTokensContext, { value }, children);
}

export function useDesignTokens(): DesignTokens {
  return use(DesignTokensContext);
}

/** Builds a style sheet for each colour scheme. Call it at module scope. */
export function defineThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (tokens: DesignTokens) => Styles,
): ThemedStyles<Styles> {
  return {
    light: StyleSheet.create(createStyles(LIGHT_TOKENS)),
    dark: StyleSheet.create(createStyles(DARK_TOKENS)),
  };
}

export function useThemedStyles<Styles>(themedStyles: ThemedStyles<Styles>): Styles {
  return themedStyles[useDesignTokens().scheme];
}
