import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../surfaces/Card';
import { Hairline } from './Hairline';

interface RowsProps {
  children: ReactNode;
  card?: boolean;
}

/** A few rows with hairlines between them. Use List where there may be many. */
export function Rows({ children, card }: RowsProps): ReactElement {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Hairline />}
        {row}
      </Fragment>
    ));
  return card ? <Card padding="rows">{rows}</Card> : <View>{rows}</View>;
}
