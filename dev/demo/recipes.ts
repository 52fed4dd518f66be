import type { Unit } from '../../shared/records/pantry';
import type { Recipe } from '../../shared/records/recipe';
import { idOf, type Ledger } from './Ledger';
import type { IngredientKey } from './pantry';

interface RecipeCard extends Pick<Recipe, 'name' | 'yieldServings'> {
  source?: Recipe['source'];
  lines: Partial<Record<IngredientKey, `${number} ${Unit}`>>;
  steps: string[];
}

const RECIPES = {
  vanilla: {
    name: 'Vanilla sponge',
    yieldServings: 12,
    lines: {
      butter: '225 g',
      caster: '225 g',
      eggs: '4 each',
      selfRaising: '225 g',
      milk: '2 tbsp',
      vanilla: '2 tsp',
      jam: '60 g',
    },
    steps: [
      'Heat the oven to 160°C fan and line two 8" tins.',
      'Beat the butter and sugar until pale, then add the eggs one at a time.',
      'Fold in the flour, milk and vanilla. Bake for 24 minutes, or 18 for cupcakes.',
      'Cool completely before filling with the jam.',
    ],
  },
  chocolate: {
    name: 'Chocolate fudge',
    yieldServings: 14,
    lines: {
      darkChocolate: '150 g',
      butter: '175 g',
      brownSugar: '300 g',
      eggs: '4 each',
      plainFlour: '200 g',
      cocoa: '40 g',
      bakingPowder: '2 tsp',
      buttermilk: '150 ml',
    },
    steps: [
      'Melt the chocolate and butter with 100 ml of hot water.',
      'Whisk in the eggs and buttermilk, then everything dry.',
      'Bake in two 8" tins at 150°C fan for 35 minutes. It cuts best the next day.',
    ],
  },
  lemon: {
    name: 'Lemon sponge',
    yieldServings: 20,
    lines: {
      butter: '300 g',
      caster: '300 g',
      eggs: '5 each',
      selfRaising: '320 g',
      lemons: '3 each',
    },
    steps: [
      'Rub the zest into the sugar, and keep 50 g of it back for the syrup.',
      'Cream with the butter, add the eggs, and fold in the flour.',
      'Bake at 160°C fan for 30 minutes. Soak with the juice and saved sugar while warm.',
    ],
  },
  carrot: {
    name: 'Carrot & walnut cake',
    yieldServings: 12,
    lines: {
      carrots: '300 g',
      brownSugar: '250 g',
      oil: '200 ml',
      eggs: '3 each',
      selfRaising: '250 g',
      walnuts: '80 g',
      cinnamon: '2 tsp',
      bicarb: '0.5 tsp',
    },
    steps: [
      'Toast and chop the walnuts. Grate the carrots coarsely.',
      'Whisk the oil, sugar and eggs, then stir in the rest.',
      'Bake in two 8" tins at 160°C fan for 32 minutes.',
    ],
  },
  redVelvet: {
    name: 'Red velvet',
    yieldServings: 14,
    source: 'ai',
    lines: {
      plainFlour: '2.5 cup',
      caster: '1.5 cup',
      buttermilk: '1 cup',
      oil: '0.75 cup',
      eggs: '2 each',
      cocoa: '2 tbsp',
      bicarb: '1 tsp',
      redColour: '8 g',
    },
    steps: [
      'Whisk the colouring into the buttermilk, oil and eggs.',
      'Sift in the dry ingredients and mix until just smooth.',
      'Bake at once, at 160°C fan for 28 minutes.',
    ],
  },
  pistachio: {
    name: 'Pistachio & rose cake',
    yieldServings: 12,
    source: 'ai',
    lines: {
      pistachios: '150 g',
      butter: '200 g',
      caster: '200 g',
      eggs: '4 each',
      selfRaising: '140 g',
      roseWater: '1 tbsp',
    },
    steps: [
      'Grind the pistachios with the flour.',
      'Cream the butter and sugar, add the eggs and rose water, and fold together.',
      'Bake at 160°C fan for 40 minutes.',
    ],
  },
  buttercream: {
    name: 'Vanilla buttercream',
    yieldServings: 20,
    lines: { butter: '250 g', icingSugar: '500 g', milk: '2 tbsp', vanilla: '1 tsp' },
    steps: [
      'Beat the butter for five minutes.',
      'Add the sugar in two halves, then loosen with the milk and vanilla.',
    ],
  },
  elderflower: {
    name: 'Elderflower buttercream',
    yieldServings: 30,
    lines: { butter: '300 g', icingSugar: '600 g', elderflower: '4 tbsp' },
    steps: [
      'Beat the butter and sugar until almost white.',
      'Add the cordial a spoonful at a time.',
    ],
  },
  frosting: {
    name: 'Cream cheese frosting',
    yieldServings: 14,
    lines: { creamCheese: '280 g', butter: '100 g', icingSugar: '300 g' },
    steps: [
      'Beat the butter and sugar first.',
      'Fold in the cheese straight from the fridge, and stop once it is smooth.',
    ],
  },
  ganache: {
    name: 'Dark ganache',
    yieldServings: 14,
    lines: { darkChocolate: '200 g', cream: '200 ml' },
    steps: [
      'Pour the hot cream over the chopped chocolate, wait two minutes and stir.',
      'Drip at 32°C over a chilled cake.',
    ],
  },
} satisfies Record<string, RecipeCard>;

export type RecipeKey = keyof typeof RECIPES;

export function addRecipes(ledger: Ledger): void {
  for (const [key, { lines, steps, ...card }] of Object.entries<RecipeCard>(RECIPES)) {
    const recipe = ledger.add('recipes', {
      ...card,
      id: idOf('recipes', key),
      method: steps.join('\n'),
    });
    Object.entries(lines).forEach(([ingredient, amount], position) => {
      const [qty, unit] = amount.split(' ') as [string, Unit];
      ledger.add('recipeLines', {
        recipeId: recipe.id,
        ingredientId: idOf('ingredients', ingredient),
        qty,
        unit,
        position,
      });
    });
  }
}
