// In the order that the rule editor offers them.
export const GARBAGE_TYPES = {
  burnable: { icon: 'flame', colour: 'orange' },
  nonBurnable: { icon: 'hardware-chip', colour: 'grey' },
  recyclables: { icon: 'sync', colour: 'green' },
  landfill: { icon: 'trash-bin', colour: 'grey' },
  cans: { icon: 'beaker', colour: 'teal' },
  plasticBottles: { icon: 'water', colour: 'blue' },
  paper: { icon: 'newspaper', colour: 'green' },
  other: { icon: 'cube', colour: 'grey' },
  plasticPackaging: { icon: 'bag-handle', colour: 'violet' },
  glassBottles: { icon: 'wine', colour: 'teal' },
  cardboard: { icon: 'layers', colour: 'gold' },
  cloth: { icon: 'shirt', colour: 'plum' },
  hazardous: { icon: 'warning', colour: 'red' },
  gardenWaste: { icon: 'leaf', colour: 'green' },
  bulky: { icon: 'bed', colour: 'gold' },
};
