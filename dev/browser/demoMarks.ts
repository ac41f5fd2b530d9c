import type { MarkSymbol, OwnKind } from '../../src/lib/marks';
import type { Services } from '../../src/services/startServices';

const DEMO_MARKS: [OwnKind, MarkSymbol, name: string, lat: number, lon: number, note: string][] = [
  ['free', 'anchorage', 'Newtown anchorage', 50.7305, -1.4065, 'Mud, good holding.'],
  ['free', 'hazard', 'Lobster pots', 50.7495, -1.3655, 'A long string, poorly marked.'],
  ['free', 'fishing', 'Mackerel', 50.7585, -1.418, ''],
  ['harbourEntry', 'fuelDock', 'Yarmouth fuel berth', 50.7075, -1.5015, 'Diesel and petrol.'],
  ['harbourEntry', 'yard', 'Lymington yard', 50.753, -1.527, 'Book the hoist a day ahead.'],
  ['harbourEntry', 'harbourMaster', 'Cowes harbour office', 50.7665, -1.2985, ''],
];

export function dropDemoMarks({ marks }: Services): void {
  for (const [kind, symbol, name, lat, lon, note] of DEMO_MARKS) {
    marks.save({ kind, symbol, name, lat, lon, note, receivedAt: null, beacon: null });
  }
}
