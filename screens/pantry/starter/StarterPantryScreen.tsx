import pluralize from 'pluralize';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { TextButton } from '../../../components/buttons/TextButton';
import { Checkbox } from '../../../components/fields/Checkbox';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { Rows } from '../../../components/lists/Rows';
import { Intro } from '../../../components/text/Intro';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/params';
import { starterIngredients } from '../../../shared/pantry/commonItems';
import { addCommonIngredients } from '../../../store/actions/pantry';
import { selectLocale } from '../../../store/selectors/phone';
import { ItemTile } from '../ItemTile';

export function StarterPantryScreen({ navigation }: ScreenProps<'StarterPantry'>): ReactElement {
  const act = useAct();
  const locale = useAppSelector(selectLocale);
  const [basics] = useState(() => starterIngredients(locale));
  const [chosen, setChosen] = useState(basics);
  const hasChosen = chosen.length > 0;

  function add(): void {
    if (act(addCommonIngredients(chosen))) navigation.replace('MissingPrices');
  }

  return (
    <InnerScreen
      title="The basics"
      action={
        <TextButton
          label={hasChosen ? 'None' : 'All'}
          spokenLabel={hasChosen ? 'Choose none' : 'Choose all'}
          onPress={() => setChosen(hasChosen ? [] : basics)}
        />
      }
      footer={
        <Button
          label={
            hasChosen
              ? `Add ${pluralize('ingredient', chosen.length, true)}`
              : 'Choose at least one'
          }
          disabled={!hasChosen}
          onPress={add}
        />
      }
    >
      <Intro
        title="What do you bake with?"
        message="Untick what you don’t use. Their prices come next."
      />
      <Rows card>
        {basics.map(item => (
          <View key={item.name} className="flex-row items-center gap-3 py-1">
            <Checkbox
              label={item.name}
              value={chosen.includes(item)}
              onChange={ticked =>
                setChosen(ticked ? [...chosen, item] : chosen.filter(other => other !== item))
              }
              className="flex-1"
            />
            <ItemTile item={item} size="small" />
          </View>
        ))}
      </Rows>
    </InnerScreen>
  );
}
