import { anyOf } from '../words';

/** What an ingredient is sold in. A weight beside one of these is the weight of each. */
export const PACK = anyOf(`bags? bars? blocks? bottles? box(?:es)? cans? cartons? containers?
  envelopes? jars? packages? packets? packs? pkgs? pkts? pots? pouch(?:es)? punnets? rolls? sachets?
  tins? tubes? tubs?`);

export const PIECE =
  anyOf(`balls? batch bit bunch(?:es)? chunks? cloves? cubes? dash(?:es)? dollops? dots?
  drizzle drops? dusting ears? glass(?:es)? glugs? grating handfuls? heads? knobs? leaves loaf
  loaves pats? pieces? pinch(?:es)? quantity recipes? scoops? sheets? shots? slices? splash(?:es)? spoonfuls? sprigs?
  sprinkle sprinkling squares? squeeze stalks? sticks? strips? touch`);

export const SIZE = anyOf(`extra[-_]large large(?:-sized?)? lg medium(?:[-_]sized?|-large)? med
  small(?:-sized?)? sm big jumbo generous good(?![-_]quality) heaped heaping level rounded scant`);

export const ROUGHLY = anyOf(`about approx approximately around roughly nearly up_to at_least from
  just_over just_under`);

export const FILLER = anyOf(
  'an? of some few little couple several any enough whatever your favou?rite additional more the x each',
);

export const MANNER = anyOf(`coarsely finely firmly freshly fully gently lightly loosely roughly
  slightly thickly thinly tightly very well`);

export const PREPARED = anyOf(`beaten boiled broken chilled chopped cooled cored crumbled crushed
  cubed cut defrosted deseeded diced dissolved divided drained grated halved hard-boiled hard-cooked
  hulled juiced mashed melted minced packed peeled quartered rinsed room[-_]temp(?:erature)? scalded
  seeded separated shelled sieved sifted skinned soaked soft-boiled softened split squeezed stemmed
  stoned strained thawed toasted trimmed warmed washed whisked zested`);
