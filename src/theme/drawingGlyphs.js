// Written by `npm run drawings`: each drawing's name, its character and its width in ems.
export default [
  ['flame', '\ue100', 0.92],
  ['pot', '\ue101', 1.08],
  ['recycle', '\ue102', 1.08],
  ['dustbin', '\ue103', 0.92],
  ['can', '\ue104', 0.79],
  ['plastic-bottle', '\ue105', 0.71],
  ['glass-bottle', '\ue106', 0.63],
  ['newspaper', '\ue107', 0.96],
  ['sack', '\ue108', 0.96],
  ['plastic-bag', '\ue109', 0.92],
  ['carton', '\ue10a', 1],
  ['shirt', '\ue10b', 1.08],
  ['battery', '\ue10c', 0.75],
  ['leaf', '\ue10d', 1],
  ['sofa', '\ue10e', 1.13],
  ['stamp', '\ue10f', 1],
];
