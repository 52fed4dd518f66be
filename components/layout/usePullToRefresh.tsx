import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../../theme/usePalette';

/** The spinner shows until the promise settles. */
export type Refresh = () => Promise<unknown>;

export function usePullToRefresh(refresh?: Refresh): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
      tintColor={palette.brand}
      colors={[palette.brand]}
      progressBackgroundColor={palette.card}
    />
  );
}
