import type { Rejection } from '../../shared/contract';
import { titleOf } from '../../shared/orders/details';
import type { Change } from '../../shared/sync/changes';
import {
  RECORD_NAMES,
  subjectOfChange,
  tableNamed,
  type Subject,
} from '../../shared/sync/subjects';
import { formatTimeAgo } from '../../shared/time/wording';
import type { RootState } from '../state';
import { selectLive, selectRecord } from '../tables/views';
import { selectBusiness } from './account';
import { selectLocale, selectNow, selectToday } from './phone';

export interface NamedSubject extends Subject {
  name: string;
  isLive: boolean;
}

export function selectLastSynced(state: RootState): string {
  const { syncedAt } = state.sync.bookmark;
  return syncedAt
    ? formatTimeAgo(syncedAt, selectNow(state), selectToday(state), selectLocale(state))
    : 'Not yet';
}

export function selectSubject(state: RootState, change: Change): NamedSubject | undefined {
  const subject = subjectOfChange(change);
  if (!subject) return undefined;
  const record = selectRecord(state, subject.table, subject.id);
  const name = record && ('title' in record ? titleOf(record) : record.name);
  return {
    ...subject,
    name: name || RECORD_NAMES[subject.table],
    isLive: record?.deletedAt === null,
  };
}

/** The version that the server turned down, which this phone has kept. */
export function selectRejectedChange(state: RootState, rejection: Rejection): Change | undefined {
  const table = tableNamed(rejection.table);
  const record = table && selectRecord(state, table, rejection.id);
  return table && record && { table, record };
}

export function selectRejectedSubject(
  state: RootState,
  rejection: Rejection,
): NamedSubject | undefined {
  const change = selectRejectedChange(state, rejection);
  return change && selectSubject(state, change);
}

export function selectPhotoName(state: RootState, url: string): string {
  if (selectBusiness(state).logoUrl === url) return 'Your logo';
  const order = selectLive(state, 'orders').find(({ referencePhotoUrls }) =>
    referencePhotoUrls.includes(url),
  );
  return order ? `Photo for ${titleOf(order)}` : 'A photo that is no longer used';
}
