const NAMES = `Abigail Frost, Adam Kowalski, Amara Nwosu, Anna Petrova, Beth Llewellyn,
  Callum Fraser, Camille Roux, Carys Pugh, Chloe Barnes, Clara Jennings, Connor Walsh, Deepa Nair,
  Dominic Shaw, Elena Rossi, Ellie Thornton, Emeka Obi, Emma Sandford, Esme Lockwood, Farah Haddad,
  Fiona Drummond, Gemma Tate, George Pickering, Hana Sato, Helen Marsh, Holly Baxter, Ines Carvalho,
  Isla McKenzie, Jack Ellery, Jasmine Kaur, Jo Templeton, Kate Winslow, Kwame Boateng, Laura Finch,
  Leah Goldberg, Liam Doyle, Lottie Graves, Lucy Pemberton, Maya Shah, Megan Rowe, Naomi Clarke,
  Niamh Brennan, Olivia Stroud, Owen Pritchard, Paula Ortega, Phoebe Lang, Rachel Dunn, Rosie Hale,
  Ruth Abara, Sam Whitaker, Sana Malik, Sarah Colley, Sofia Marin, Tessa Vaughan, Thea Nilsen,
  Uma Desai, Vicky Harlow, Will Prescott, Yasmin Aziz`;

/** Those who have ordered only a cake or two. */
export const NEIGHBOURS = NAMES.split(/,\s+/).map(name => {
  const [first, last] = name.toLowerCase().split(' ');
  return { key: `${first}.${last}` as const, name };
});
