import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Banana from 'lucide-react-native/icons/banana';
import Box from 'lucide-react-native/icons/box';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import Citrus from 'lucide-react-native/icons/citrus';
import Cookie from 'lucide-react-native/icons/cookie';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Disc from 'lucide-react-native/icons/disc';
import Droplet from 'lucide-react-native/icons/droplet';
import Egg from 'lucide-react-native/icons/egg';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Flower from 'lucide-react-native/icons/flower';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/graphics/IconTile';
import type { IngredientFamily } from '../../shared/pantry/commonIngredients';
import { familyOf } from '../../shared/pantry/commonItems';
import type { SupplyCategory } from '../../shared/records/pantry';
import { remember } from '../../shared/remember';

const ICONS: Record<IngredientFamily | SupplyCategory, LucideIcon> = {
  flour: Wheat,
  sugar: Candy,
  dairy: Milk,
  eggs: Egg,
  oil: Droplet,
  raising: FlaskConical,
  chocolate: Cookie,
  flavouring: Flower,
  fruit: Cherry,
  nuts: Nut,
  decoration: Sparkles,
  other: CookingPot,
  packaging: ShoppingBag,
  box: Box,
  board: Disc,
  equipment: Utensils,
};

const PRODUCE: [name: RegExp, icon: LucideIcon][] = [
  [/lemon|lime|orange/i, Citrus],
  [/carrot/i, Carrot],
  [/banana/i, Banana],
  [/\bapple/i, Apple],
];

const ingredientIcon = remember((name: string): LucideIcon => {
  const family = familyOf(name);
  const produce = family === 'fruit' ? PRODUCE.find(([kind]) => kind.test(name)) : undefined;
  return produce?.[1] ?? ICONS[family];
});

interface ItemTileProps {
  item: { name: string; category?: SupplyCategory | null };
  size?: 'small' | 'regular';
}

/** The picture of an ingredient or a supply. */
export function ItemTile({ item, size }: ItemTileProps): ReactElement {
  return (
    <IconTile icon={item.category ? ICONS[item.category] : ingredientIcon(item.name)} size={size} />
  );
}
