import type { ComponentType } from 'react';
import type { RootParams, ScreenProps } from './params';

/** One area's inner screens, by route. The root stack holds them, so every tab can reach them. */
export type Area = { [Route in keyof RootParams]?: ComponentType<ScreenProps<Route>> };
