export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 300;

const disc = (x, y, radius) => `M${x} ${y - radius}a${radius} ${radius} 0 1 0 .01 0z`;

// `sky` runs from top to bottom. `shapes` are a colour and an SVG path each, from back to front.
export const SCENES = {
  fuji: {
    sky: ['#7FA9DD', '#F6D5C0', '#F9BE94'],
    shapes: [
      ['#FFF3DC', disc(300, 92, 24)],
      ['#56689A', 'M0 262Q130 205 178 104H222Q270 205 400 262V300H0z'],
      [
        '#FBFAFF',
        'M178 104H222Q236 133 254 156L231 146 219 166 201 147 183 168 171 146 146 156Q164 133 178 104z',
      ],
      ['#35506B', 'M0 250Q90 222 190 256T400 238V300H0z'],
      ['#24404A', 'M0 284Q120 256 240 280T400 272V300H0z'],
    ],
  },
  shrine: {
    sky: ['#BFE0F2', '#EEF3D8'],
    shapes: [
      ['#8DB786', disc(50, 210, 95) + disc(200, 250, 85) + disc(350, 200, 105)],
      ['#557F5C', 'M0 250Q200 215 400 250V300H0z'],
      ['#DDD5C2', 'M184 233H216L262 300H138z'],
      [
        '#D2452F',
        'M136 92H152L148 268H128zM248 92H264L272 268H252zM112 126H288V140H112zM193 96H207V128H193zM106 82H294L290 102H110z',
      ],
      [
        '#33292B',
        'M90 66Q200 84 310 66L302 86Q200 96 98 86zM126 256H150V274H126zM250 256H274V274H250z',
      ],
    ],
  },
  sea: {
    sky: ['#6C5B9E', '#F0977A', '#FFD9A0'],
    shapes: [
      ['#FFE9B8', disc(200, 178, 36)],
      ['#3F4F82', 'M0 188H400V300H0z'],
      [
        '#F7C08F',
        'M160 198H240V202H160zM172 214H228V218H172zM164 232H216V235H164zM188 252H222V255H188z',
      ],
      ['#2B3158', 'M262 189Q300 146 336 170T400 160V189z'],
    ],
  },
  moon: {
    sky: ['#141B3D', '#4A4C86'],
    shapes: [
      ['#FFF4CC22', disc(250, 96, 56)],
      ['#FFF1BF', disc(250, 96, 38)],
      [
        '#12142B',
        'M0 232L48 204 96 232V250H112V176H168V240L216 210 264 240H286V196H338V236L372 214 400 232V300H0z',
      ],
      [
        '#F7CF7A',
        'M124 190H134V202H124zM146 216H156V228H146zM208 248H224V262H208zM314 210H324V222H314z',
      ],
    ],
  },
};
