import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupCaption } from '../../../components/lists/GroupCaption';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector } from '../../../hooks/useStore';
import { formatStock } from '../../../shared/pantry/amounts';
import { totalDemand } from '../../../shared/pantry/outlook';
import type { ShoppingLine } from '../../../shared/pantry/shopping';
import { tickOff } from '../../../store/actions/stock';
import { selectLocale } from '../../../store/selectors/phone';
import { AmountSheet } from '../AmountSheet';
import { DemandRows } from '../DemandRows';

/** For buying another amount than the list suggests. Also shows the orders behind the line. */
export function ShoppingLineSheet({
  line,
  onClose,
}: {
  line: ShoppingLine;
  onClose: () => void;
}): ReactElement {
  const act = useAct();
  const locale = useAppSelector(selectLocale);
  const { item, short, demands, tick } = line;

  return (
    <AmountSheet
      item={item}
      reason="bought"
      title={item.name}
      subtitle={short ? `${formatStock(short, item, locale)} short` : 'Running low'}
      label="Amount bought"
      saveLabel={tick ? 'Save amount' : 'Tick off'}
      initial={line.qty}
      onClose={onClose}
      onSave={({ qty }) => {
        const done = tick ? 'Amount changed' : `${formatStock(qty, item, locale)} added to stock`;
        if (act(tickOff(line, qty), { done })) onClose();
      }}
    >
      {demands.length > 0 && (
        <View>
          <GroupCaption
            title="Needed for"
            aside={formatStock(totalDemand(demands), item, locale)}
          />
          <DemandRows item={item} demands={demands} />
        </View>
      )}
    </AmountSheet>
  );
}
