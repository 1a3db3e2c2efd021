import type { ParseKeys } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../components/states/EmptyState';
import { useTheme } from '../hooks/useTheme';

interface FailureScreenProps {
  titleKey?: ParseKeys;
  messageKey: ParseKeys;
  onRetry: () => unknown;
  /** Shown under Retry. */
  children?: ReactNode;
}

/** Replaces the whole app when it cannot start or a screen has thrown. */
export function FailureScreen({
  titleKey = 'common.crashTitle',
  messageKey,
  onRetry,
  children,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t(titleKey)}
          message={t(messageKey)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
        >
          {children}
        </EmptyState>
      </ScrollView>
    </View>
  );
}
