import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="error"
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
          action={{ label: t('common.recovery.action'), onPress: onRestart }}
        />
      </ScrollView>
    </Screen>
  );
}

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: () => void;
}

/** Replaces its children with the recovery screen after a render error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (this.state.hasError) {
      return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
