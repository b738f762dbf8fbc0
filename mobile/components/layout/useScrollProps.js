import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppTheme } from '../../src/theme';

/** Props shared by every vertical scroll container. `onRefresh` enables pull to refresh. */
export const useScrollProps = onRefresh => {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshContent = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
};
