import pluralize from 'pluralize';
import { useAppSelector } from '../../../hooks/useStore';
import { formatNumber } from '../../../shared/numbers/formatNumber';
import type { TableName } from '../../../shared/records/tables';
import { selectLocale } from '../../../store/selectors/phone';
import { selectLive } from '../../../store/tables/views';

/** "1,204 orders". */
export function useCount(table: TableName): string {
  const count = useAppSelector(state => selectLive(state, table).length);
  const locale = useAppSelector(selectLocale);
  return `${formatNumber(count, locale)} ${pluralize(table, count)}`;
}
