import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Banana from 'lucide-react-native/icons/banana';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import Dessert from 'lucide-react-native/icons/dessert';
import IceCreamBowl from 'lucide-react-native/icons/ice-cream-bowl';
import Nut from 'lucide-react-native/icons/nut';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/graphics/IconTile';
import type { Recipe } from '../../shared/records/recipe';

/** The first that fits: lemon buttercream is an icing before it is a lemon. */
const PICTURES: [name: RegExp, icon: LucideIcon][] = [
  [/buttercream|frosting|\bicing|meringue|curd|filling|mousse/i, IceCreamBowl],
  [/ganache|glaze|drip|sugarpaste|fondant|pudding/i, Dessert],
  [/cookie|biscuit|shortbread|macaron|brownie|blondie/i, Cookie],
  [/lemon|lime|orange|citrus/i, Citrus],
  [/carrot/i, Carrot],
  [/banana/i, Banana],
  [/\bapple/i, Apple],
  [/cherr|berr|fruit/i, Cherry],
  [/coffee|espresso|mocha/i, Coffee],
  [/pistachio|almond|walnut|pecan|hazelnut/i, Nut],
  [/bread|\bbuns?\b|croissant|pastry|brioche|scone/i, Croissant],
];

interface RecipeTileProps {
  recipe: Recipe | undefined;
  size?: 'small' | 'regular';
}

export function RecipeTile({ recipe, size }: RecipeTileProps): ReactElement {
  const icon = PICTURES.find(([name]) => name.test(recipe?.name ?? ''))?.[1] ?? CakeSlice;
  return <IconTile icon={icon} tone="brand" size={size} />;
}
