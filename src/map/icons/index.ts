/** Distance fields, so that a layer can colour and outline them. `npm run chart-icons` draws them. */
export const ICONS = {
  boat: require('./boat.png') as number,
  ship: require('./ship.png') as number,
  diamond: require('./diamond.png') as number,
  cross: require('./cross.png') as number,
};

export type IconName = keyof typeof ICONS;
