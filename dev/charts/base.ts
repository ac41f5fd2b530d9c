import { type CoastLook, paintCoast } from './coast';
import { FONT, inWorld, onTile, type Painter, TILE_PX } from './tile';

const LAND = '#f1ecdd';

const LOOK: CoastLook = {
  sea: '#b9dbe6',
  shallows: [
    { colour: '#b1d6e3', widthM: 520 },
    { colour: '#a7d0df', widthM: 240 },
    { colour: '#bdd5c3', widthM: 60 },
  ],
  shore: '#8aa3ab',
  paintLand(context) {
    context.fillStyle = LAND;
    context.fillRect(0, 0, TILE_PX, TILE_PX);
  },
};

type PlaceName = [name: string, lat: number, lon: number, fromZoom: number];

const ASHORE: PlaceName[] = [
  ['Southampton', 50.925, -1.4, 8],
  ['Portsmouth', 50.81, -1.07, 9],
  ['Bournemouth', 50.745, -1.87, 9],
  ['Weymouth', 50.63, -2.48, 9],
  ['Isle of Wight', 50.665, -1.31, 9],
  ['Chichester', 50.837, -0.78, 10],
  ['Poole', 50.735, -1.97, 11],
  ['Swanage', 50.607, -1.985, 11],
  ['Christchurch', 50.745, -1.775, 11],
  ['Lymington', 50.76, -1.565, 11],
  ['Newport', 50.697, -1.295, 11],
  ['Ryde', 50.721, -1.165, 11],
  ['Ventnor', 50.603, -1.22, 11],
  ['Fawley', 50.825, -1.36, 11],
  ['Fareham', 50.855, -1.19, 11],
  ['Cowes', 50.756, -1.311, 12],
  ['East Cowes', 50.752, -1.272, 12],
  ['Yarmouth', 50.701, -1.482, 12],
  ['Freshwater', 50.68, -1.525, 12],
  ['Newtown', 50.708, -1.39, 12],
  ['Milford on Sea', 50.729, -1.595, 12],
  ['Beaulieu', 50.817, -1.468, 12],
  ['Lepe', 50.791, -1.363, 12],
  ['Hamble', 50.862, -1.33, 12],
  ['Gosport', 50.797, -1.155, 12],
  ['Bembridge', 50.684, -1.095, 12],
  ['Sandown', 50.66, -1.165, 12],
  ['Brighstone', 50.644, -1.395, 12],
  ['East Boldre', 50.795, -1.475, 12],
  ['Calbourne', 50.678, -1.4, 12],
];

const AFLOAT: PlaceName[] = [
  ['English Channel', 50.2, -1.4, 7],
  ['The Solent', 50.739, -1.478, 11],
  ['Christchurch Bay', 50.705, -1.68, 11],
  ['Poole Bay', 50.68, -1.85, 11],
  ['Spithead', 50.757, -1.14, 11],
  ['Thorness Bay', 50.746, -1.372, 13],
  ['Alum Bay', 50.67, -1.582, 13],
];

export const paintBase: Painter = (context, tile) => {
  function letter(places: PlaceName[], colour: string, spacing: string): void {
    context.fillStyle = colour;
    context.letterSpacing = spacing;
    for (const [name, lat, lon, fromZoom] of places) {
      const { x, y } = onTile(tile, inWorld({ lat, lon }));
      if (tile.z >= fromZoom) context.fillText(name, x, y);
    }
  }

  paintCoast(context, tile, LOOK);
  context.font = `10px ${FONT}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  letter(ASHORE, '#7a7360', '0px');
  letter(AFLOAT, '#5a8ba0', '1.5px');
};
