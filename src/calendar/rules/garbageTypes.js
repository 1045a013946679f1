// In the order that the rule editor offers them. Every icon is one of src/theme/drawings.js.
export const GARBAGE_TYPES = {
  burnable: { icon: 'flame', colour: 'orange' },
  nonBurnable: { icon: 'pot', colour: 'grey' },
  recyclables: { icon: 'recycle', colour: 'green' },
  landfill: { icon: 'dustbin', colour: 'grey' },
  cans: { icon: 'can', colour: 'teal' },
  plasticBottles: { icon: 'plastic-bottle', colour: 'blue' },
  paper: { icon: 'newspaper', colour: 'green' },
  other: { icon: 'sack', colour: 'grey' },
  plasticPackaging: { icon: 'plastic-bag', colour: 'violet' },
  glassBottles: { icon: 'glass-bottle', colour: 'teal' },
  cardboard: { icon: 'carton', colour: 'gold' },
  cloth: { icon: 'shirt', colour: 'plum' },
  hazardous: { icon: 'battery', colour: 'red' },
  gardenWaste: { icon: 'leaf', colour: 'green' },
  bulky: { icon: 'sofa', colour: 'gold' },
};
