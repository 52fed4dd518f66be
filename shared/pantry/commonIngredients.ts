import type { BaseUnit } from '../records/pantry';

export type IngredientFamily =
  | 'flour'
  | 'sugar'
  | 'dairy'
  | 'eggs'
  | 'oil'
  | 'raising'
  | 'chocolate'
  | 'flavouring'
  | 'fruit'
  | 'nuts'
  | 'decoration'
  | 'other';

export interface CommonIngredient {
  /** The British name. */
  name: string;
  /** American names and looser ones. A name that several share, such as "butter", may be any. */
  otherNames: string[];
  unit: BaseUnit;
  /** The usual weight of a level US cup, as an ingredient record holds it. */
  gramsPerCup: string | null;
  family: IngredientFamily;
}

type Row = [name: string, unit: BaseUnit, gramsPerCup: number | null, otherNames?: string];

function family(name: IngredientFamily, rows: Row[]): CommonIngredient[] {
  return rows.map(([itemName, unit, gramsPerCup, otherNames]) => ({
    name: itemName,
    otherNames: otherNames?.split(', ') ?? [],
    unit,
    gramsPerCup: gramsPerCup?.toString() ?? null,
    family: name,
  }));
}

/** Where several share a name, the one that it most often means comes first. */
export const COMMON_INGREDIENTS: readonly CommonIngredient[] = [
  ...family('flour', [
    ['Plain flour', 'g', 125, 'all-purpose flour, AP flour, plain white flour, white flour, flour'],
    ['Self-raising flour', 'g', 125, 'self-rising flour, SR flour, white self-raising flour'],
    ['Strong white bread flour', 'g', 127, 'bread flour, strong flour, strong white flour'],
    ['Wholemeal flour', 'g', 120, 'whole wheat flour, wholewheat flour, plain wholemeal flour'],
    ['Cake flour', 'g', 115, 'sponge flour'],
    ['Gluten-free flour', 'g', 150, 'gluten-free plain flour, gluten-free all-purpose flour'],
    ['Rye flour', 'g', 105],
    ['Rice flour', 'g', 150, 'white rice flour'],
    ['Cornflour', 'g', 120, 'cornstarch, corn starch'],
    ['Polenta', 'g', 150, 'cornmeal, yellow cornmeal'],
    ['Semolina', 'g', 165, 'semolina flour'],
    ['Porridge oats', 'g', 90, 'rolled oats, old-fashioned oats, old-fashioned rolled oats, oats'],
    ['Custard powder', 'g', 125],
  ]),
  ...family('sugar', [
    ['Granulated sugar', 'g', 200, 'white sugar, white granulated sugar, sugar'],
    ['Caster sugar', 'g', 200, 'superfine sugar, castor sugar, white sugar, sugar'],
    ['Golden caster sugar', 'g', 200],
    ['Icing sugar', 'g', 120, 'powdered sugar, confectioners’ sugar'],
    ['Light brown sugar', 'g', 213, 'golden brown sugar, brown sugar'],
    ['Dark brown sugar', 'g', 213, 'brown sugar'],
    ['Light muscovado sugar', 'g', 213, 'muscovado sugar'],
    ['Dark muscovado sugar', 'g', 213, 'muscovado sugar'],
    ['Demerara sugar', 'g', 210, 'turbinado sugar, raw sugar'],
    ['Golden syrup', 'g', 340],
    ['Black treacle', 'g', 340, 'molasses, treacle'],
    ['Honey', 'g', 340, 'runny honey, clear honey'],
    ['Maple syrup', 'ml', 315],
    ['Corn syrup', 'ml', 330, 'light corn syrup'],
    ['Liquid glucose', 'g', 340, 'glucose syrup'],
  ]),
  ...family('dairy', [
    ['Unsalted butter', 'g', 227, 'sweet butter, butter'],
    ['Salted butter', 'g', 227, 'butter'],
    ['Baking spread', 'g', 227, 'margarine'],
    ['Whole milk', 'ml', 244, 'full-fat milk, full-cream milk, milk'],
    ['Semi-skimmed milk', 'ml', 244, 'low-fat milk, reduced-fat milk, milk'],
    ['Buttermilk', 'ml', 245, 'butter milk'],
    ['Double cream', 'ml', 238, 'heavy cream, heavy whipping cream, cream'],
    ['Whipping cream', 'ml', 238, 'heavy whipping cream, cream'],
    ['Single cream', 'ml', 240, 'light cream, cream'],
    ['Soured cream', 'ml', 230, 'sour cream'],
    ['Clotted cream', 'g', 230],
    ['Crème fraîche', 'ml', 230],
    ['Cream cheese', 'g', 227, 'full-fat cream cheese'],
    ['Mascarpone', 'g', 227, 'mascarpone cheese'],
    ['Ricotta', 'g', 246, 'ricotta cheese'],
    ['Natural yoghurt', 'g', 245, 'plain yoghurt, yoghurt'],
    ['Greek yoghurt', 'g', 245, 'plain Greek yoghurt, Greek-style yoghurt'],
    ['Condensed milk', 'g', 306, 'sweetened condensed milk'],
    ['Evaporated milk', 'ml', 252],
    ['Milk powder', 'g', 120, 'powdered milk, dried milk, dry milk'],
    ['Oat milk', 'ml', 240],
    ['Soya milk', 'ml', 243, 'soy milk'],
    ['Almond milk', 'ml', 240],
    ['Coconut milk', 'ml', 235],
  ]),
  ...family('eggs', [
    ['Eggs', 'each', null, 'whole eggs'],
    ['Egg yolks', 'each', null, 'yolks'],
    ['Egg whites', 'each', null],
    ['Meringue powder', 'g', 150],
  ]),
  ...family('oil', [
    ['Vegetable oil', 'ml', 218, 'neutral oil, cooking oil, oil'],
    ['Sunflower oil', 'ml', 218, 'neutral oil, oil'],
    ['Rapeseed oil', 'ml', 218, 'canola oil, neutral oil, oil'],
    ['Olive oil', 'ml', 216, 'extra virgin olive oil'],
    ['Coconut oil', 'g', 218],
    ['Vegetable fat', 'g', 190, 'shortening, vegetable shortening, white vegetable fat'],
    ['Lard', 'g', 205],
  ]),
  ...family('raising', [
    ['Baking powder', 'g', 192],
    ['Bicarbonate of soda', 'g', 240, 'baking soda, bicarb, bicarb soda, sodium bicarbonate'],
    ['Cream of tartar', 'g', 150],
    ['Fast-action yeast', 'g', 150, 'instant yeast, fast-action dried yeast, yeast'],
    ['Dried yeast', 'g', 150, 'active dry yeast, dry yeast, yeast'],
    ['Xanthan gum', 'g', 150],
    ['Powdered gelatine', 'g', 150, 'gelatine powder, unflavoured gelatine, gelatine'],
    ['Leaf gelatine', 'each', null, 'gelatine sheets'],
  ]),
  ...family('chocolate', [
    ['Cocoa powder', 'g', 85, 'unsweetened cocoa powder, unsweetened cocoa, cocoa'],
    ['Dark chocolate', 'g', 170, 'plain chocolate, bittersweet chocolate, semisweet chocolate'],
    ['Milk chocolate', 'g', 170],
    ['White chocolate', 'g', 170],
    ['Dark chocolate chips', 'g', 170, 'semisweet chocolate chips, chocolate chips'],
    ['Milk chocolate chips', 'g', 170, 'chocolate chips'],
    ['White chocolate chips', 'g', 170],
    ['Chocolate hazelnut spread', 'g', 296],
  ]),
  ...family('flavouring', [
    ['Vanilla extract', 'ml', 208, 'vanilla'],
    ['Vanilla essence', 'ml', 208, 'vanilla flavouring, imitation vanilla, vanilla'],
    ['Vanilla bean paste', 'g', 290, 'vanilla paste'],
    ['Vanilla pods', 'each', null, 'vanilla beans'],
    ['Almond extract', 'ml', 208],
    ['Lemon extract', 'ml', 208],
    ['Peppermint extract', 'ml', 208],
    ['Rose water', 'ml', 237, 'rosewater'],
    ['Elderflower cordial', 'ml', 280],
    ['Salt', 'g', 288, 'table salt, fine salt, fine sea salt, sea salt'],
    ['Sea salt flakes', 'g', 130, 'flaky sea salt, flaky salt, sea salt'],
    ['Coarse salt', 'g', 220, 'kosher salt, coarse sea salt'],
    ['Ground cinnamon', 'g', 125, 'cinnamon powder, cinnamon'],
    ['Ground ginger', 'g', 90, 'ginger powder'],
    ['Ground nutmeg', 'g', 110, 'nutmeg'],
    ['Ground cloves', 'g', 105],
    ['Ground cardamom', 'g', 95, 'cardamom powder'],
    ['Ground allspice', 'g', 95, 'allspice'],
    ['Mixed spice', 'g', 100, 'ground mixed spice, pumpkin pie spice'],
    ['Instant coffee', 'g', 60, 'instant coffee granules, instant coffee powder, coffee granules'],
    ['Espresso powder', 'g', 90, 'instant espresso powder, instant espresso'],
    ['Brandy', 'ml', 222],
    ['Dark rum', 'ml', 222, 'rum'],
    ['Caramel', 'g', 310, 'caramel sauce'],
  ]),
  ...family('fruit', [
    ['Lemons', 'each', null],
    ['Lemon juice', 'ml', 244],
    ['Lemon zest', 'g', 96, 'lemon rind'],
    ['Limes', 'each', null],
    ['Oranges', 'each', null],
    ['Orange juice', 'ml', 248],
    ['Orange zest', 'g', 96, 'orange rind'],
    ['Bananas', 'each', null],
    ['Apples', 'each', null, 'eating apples'],
    ['Carrots', 'g', 110],
    ['Strawberries', 'g', 150],
    ['Raspberries', 'g', 125],
    ['Blueberries', 'g', 148],
    ['Raisins', 'g', 150],
    ['Sultanas', 'g', 150, 'golden raisins'],
    ['Currants', 'g', 144, 'dried currants'],
    ['Mixed dried fruit', 'g', 150],
    ['Dried cranberries', 'g', 120],
    ['Dried apricots', 'g', 130],
    ['Dates', 'g', 150],
    ['Glacé cherries', 'g', 200, 'candied cherries'],
    ['Mixed peel', 'g', 170, 'candied peel, mixed candied peel'],
    ['Pumpkin purée', 'g', 245, 'canned pumpkin'],
    ['Strawberry jam', 'g', 320, 'strawberry preserves, jam'],
    ['Raspberry jam', 'g', 320, 'raspberry preserves, seedless raspberry jam, jam'],
    ['Apricot jam', 'g', 320, 'apricot preserves, jam'],
    ['Lemon curd', 'g', 300],
  ]),
  ...family('nuts', [
    ['Ground almonds', 'g', 96, 'almond flour, almond meal'],
    ['Flaked almonds', 'g', 90, 'sliced almonds'],
    ['Almonds', 'g', 143, 'whole almonds'],
    ['Walnuts', 'g', 115, 'walnut halves, walnut pieces'],
    ['Pecans', 'g', 110, 'pecan nuts, pecan halves'],
    ['Hazelnuts', 'g', 135, 'filberts'],
    ['Pistachios', 'g', 125, 'pistachio nuts'],
    ['Peanut butter', 'g', 258, 'smooth peanut butter, creamy peanut butter'],
    ['Desiccated coconut', 'g', 85, 'shredded coconut, unsweetened shredded coconut'],
    ['Poppy seeds', 'g', 140],
    ['Sesame seeds', 'g', 144],
  ]),
  ...family('decoration', [
    ['Sugarpaste', 'g', null, 'fondant, fondant icing, sugar paste, ready-to-roll icing'],
    ['Flower paste', 'g', null, 'gum paste, gumpaste'],
    ['Marzipan', 'g', 260],
    ['Sprinkles', 'g', 190, 'rainbow sprinkles, sugar strands, jimmies'],
    ['Food colouring', 'ml', 240, 'liquid food colouring'],
    ['Gel food colouring', 'g', 290, 'food colouring paste'],
    ['Candy melts', 'g', 170],
    ['Mini marshmallows', 'g', 50, 'miniature marshmallows'],
    ['Edible gold leaf', 'each', null, 'gold leaf'],
  ]),
  ...family('other', [
    ['Water', 'ml', 237, 'ice water, iced water, tap water'],
    ['Digestive biscuits', 'g', 100, 'digestives, graham crackers, graham cracker crumbs'],
  ]),
];
