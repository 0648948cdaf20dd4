import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_STRINGS, defineStrings, useLanguage } from '@/i18n';
import { useDesignTokens } from '@/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

const FAILURE_STRINGS = defineStrings({
  en: {
    title: 'Something went wrong',
    message:
      'Nothing has been deleted. If trying again does not help, check that your phone has free space and reopen the app.',
  },
  ja: {
    title: '問題が発生しました',
    message:
      'データは削除されていません。再試行しても直らないときは、端末の空き容量を確認して、アプリを開き直してください。',
  },
});

/** Replaces the whole app after a failed launch or render. */
export function AppFailureScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const language = useLanguage();
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.screenBackground,
        borderTopWidth: insets.top,
        borderTopColor: colors.headerBackground,
      }}
    >
      <EmptyState illustration="error" {...FAILURE_STRINGS[language]}>
        <Button label={COMMON_STRINGS[language].retry} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

export class RootErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <AppFailureScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
