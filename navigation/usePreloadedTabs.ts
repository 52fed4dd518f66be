import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { whenIdle } from '../hooks/whenIdle';
import type { TabParams } from './params';

const OTHER_TABS: (keyof TabParams)[] = ['Orders', 'Pantry', 'Recipes', 'Business'];

/** Draws the tabs while the baker reads the Dashboard, so that her first tap on each is quick too. */
export function usePreloadedTabs(tabs: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    let isOpen = true;
    async function preloadEach(): Promise<void> {
      for (const name of OTHER_TABS) {
        await whenIdle();
        if (!isOpen) return;
        // Preloading a tab that she has already been sent to would drop its params.
        if (!tabs.getState().routes.find(route => route.name === name)?.params) tabs.preload(name);
      }
    }
    void preloadEach();
    return () => {
      isOpen = false;
    };
  }, [tabs]);
}
