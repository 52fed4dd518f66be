import BookOpen from 'lucide-react-native/icons/book-open';
import Cake from 'lucide-react-native/icons/cake';
import Check from 'lucide-react-native/icons/check';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { CakeDome } from '../../components/graphics/CakeDome';
import { StepBar } from '../../components/graphics/StepBar';
import { MenuRow } from '../../components/lists/MenuRow';
import { Rows } from '../../components/lists/Rows';
import { Text } from '../../components/text/Text';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasAny } from '../../store/selectors/dashboard';

const STEPS = [
  {
    table: 'ingredients',
    route: 'StarterPantry',
    icon: Wheat,
    title: 'Add your ingredients',
    subtitle: 'What you buy, and what a pack costs',
  },
  {
    table: 'recipes',
    route: 'RecipeEditor',
    icon: BookOpen,
    title: 'Add a recipe',
    subtitle: 'See its cost per batch and per slice',
  },
  {
    table: 'orders',
    route: 'OrderEditor',
    icon: Cake,
    title: 'Take your first order',
    subtitle: 'Get a price that pays for your time',
  },
] as const;

/** The Dashboard until the first order. */
export function FirstSteps(): ReactElement {
  const openEditor = useOpenEditor();
  const done = useAppSelector(
    state => STEPS.filter(({ table }) => selectHasAny(state, table)),
    shallowEqual,
  );

  return (
    <>
      <View className="items-center gap-1.5 px-4 pb-3 pt-5">
        <CakeDome icon={Cake} tone="brand" />
        <Text variant="subhead" role="heading" aria-level={2} className="mt-3.5 text-center">
          Let’s price your first cake
        </Text>
        <Text colour="muted" className="max-w-72 text-center">
          Three steps, and you’ll see your profit before you say yes.
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="overline" colour="brand">
          {done.length} of {STEPS.length} done
        </Text>
        <View className="flex-1">
          <StepBar label="First steps" reached={done.length} total={STEPS.length} />
        </View>
      </View>
      <Rows card>
        {STEPS.map(step => (
          <MenuRow
            key={step.table}
            title={step.title}
            {...(done.includes(step)
              ? { icon: Check, tone: 'success', subtitle: 'Done' }
              : { icon: step.icon, subtitle: step.subtitle })}
            onPress={() => openEditor(step.route)}
          />
        ))}
      </Rows>
    </>
  );
}
