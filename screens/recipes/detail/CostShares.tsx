import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Section } from '../../../components/layout/Section';
import { Rows } from '../../../components/lists/Rows';
import { ValueRow } from '../../../components/lists/ValueRow';
import { Card } from '../../../components/surfaces/Card';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { formatPercent } from '../../../shared/numbers/formatNumber';
import type { RecipeCost } from '../../../shared/recipes/cost';
import { costShares, sharesAtScale } from '../../../shared/recipes/shares';
import type { DecimalText } from '../../../shared/records/fields';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { CostBar, fillOfShare } from '../CostBar';

interface CostSharesProps {
  cost: RecipeCost;
  scale: DecimalText;
}

export function CostShares({ cost, scale }: CostSharesProps): ReactElement | null {
  const navigation = useNavigation();
  const money = useMoney();
  const { currency, locale } = useAppSelector(selectMoneyStyle);
  const shares = costShares(cost);
  if (shares.length === 0) return null;

  return (
    <Section title="What makes up the cost" className="gap-2">
      <Card padding="rows">
        <View className="pb-1.5 pt-4">
          <CostBar shares={shares} />
        </View>
        <Rows>
          {sharesAtScale(cost, scale, currency).map(({ ingredient, amount, percent }, rank) => (
            <Tappable
              key={ingredient.id}
              className="min-h-target justify-center"
              onPress={() =>
                navigation.navigate('PantryItem', { itemId: ingredient.id, itemKind: 'ingredient' })
              }
            >
              <ValueRow
                swatch={fillOfShare(rank)}
                label={ingredient.name}
                note={formatPercent(percent, locale)}
                value={money(amount)}
              />
            </Tappable>
          ))}
        </Rows>
      </Card>
    </Section>
  );
}
