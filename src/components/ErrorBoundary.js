import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../theme';
import { EmptyState } from './states/EmptyState';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon={LifeBuoy}
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.restart')}
        actionIcon={RotateCw}
        onAction={onRestart}
      />
    </View>
  );
}

/** Sits above navigation and below the store: restarting opens My Day with the queue and timer intact. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
