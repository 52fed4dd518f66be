import type { RootParams } from './params';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {
      Tabs: RootParams['Tabs'];
    }
  }
}
