/** Distance fields, so that a layer can colour and outline them. `npm run chart-icons` draws them. */
export const ICONS = {
  boat: require('./boat.png') as number,
  ship: require('./ship.png') as number,
  aircraft: require('./aircraft.png') as number,
  diamond: require('./diamond.png') as number,
  cross: require('./cross.png') as number,
  pin: require('./pin.png') as number,
  anchorage: require('./anchorage.png') as number,
  buoy: require('./buoy.png') as number,
  hazard: require('./hazard.png') as number,
  fishing: require('./fishing.png') as number,
  flag: require('./flag.png') as number,
  marina: require('./marina.png') as number,
  fuelDock: require('./fuelDock.png') as number,
  yard: require('./yard.png') as number,
  harbourMaster: require('./harbourMaster.png') as number,
  water: require('./water.png') as number,
  shop: require('./shop.png') as number,
  port: require('./port.png') as number,
  town: require('./town.png') as number,
};

export type IconName = keyof typeof ICONS;
