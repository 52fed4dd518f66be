import { SUPPLY_CATEGORIES } from '../records/pantry';
import { rememberPerObject } from '../remember';
import { fold, searchFor } from '../text';
import { CATEGORY_NAMES, type PantryItem } from './items';
import type { Outlook } from './outlook';

export type PantryFilter = 'ingredients' | 'supplies' | 'low' | 'needsPrice';

interface ItemGroup {
  title?: string;
  items: readonly Outlook[];
}

const searchText = rememberPerObject(({ name, category }: PantryItem) =>
  fold(category ? `${name} ${CATEGORY_NAMES[category].many}` : name),
);

function search(outlooks: readonly Outlook[], query: string): readonly Outlook[] {
  const matches = searchFor(query);
  return query ? outlooks.filter(({ item }) => matches(searchText(item))) : outlooks;
}

const ingredientShelf = (outlooks: readonly Outlook[]): ItemGroup => ({
  title: 'Ingredients',
  items: outlooks.filter(({ item }) => item.kind === 'ingredient'),
});

const supplyShelves = (outlooks: readonly Outlook[]): ItemGroup[] =>
  SUPPLY_CATEGORIES.map(category => ({
    title: CATEGORY_NAMES[category].many,
    items: outlooks.filter(({ item }) => item.category === category),
  }));

export function everyShelf(outlooks: readonly Outlook[], query: string): ItemGroup[] {
  const found = search(outlooks, query);
  return [ingredientShelf(found), ...supplyShelves(found)];
}

/** A search of the ingredients also finds supplies, and the other way round. */
export function shelvesFor(
  outlooks: readonly Outlook[],
  filter: PantryFilter,
  query: string,
): ItemGroup[] {
  const found = search(outlooks, query);
  switch (filter) {
    case 'ingredients':
      return [{ items: ingredientShelf(found).items }, ...supplyShelves(query ? found : [])];
    case 'supplies':
      return [...supplyShelves(found), ingredientShelf(query ? found : [])];
    case 'low':
      return [
        { items: found.filter(({ isLow }) => isLow) },
        {
          title: 'Will run short',
          items: found.filter(({ isLow, firstUnmet }) => !isLow && firstUnmet),
        },
      ];
    case 'needsPrice':
      return [{ items: found.filter(({ item }) => item.needsPrice) }];
  }
}
