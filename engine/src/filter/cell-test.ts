import { CONE_BYTES, OUTER_CONES, PHASE_CONES } from '../../kernel/layout';
import { enclosingCone, weighCones, type WeightedCones } from './cones';
import { STORED_ERROR, type Lane } from './lane';
import { cellCount, type Probe } from './probe';
import type { Vector } from './vectors';

const OPEN_CONES: WeightedCones = { weights: [[]], gain: 0, slack: 0 };

/** Sets the coarse test. Where cells of this width can rule out nothing, it turns it off and returns false. */
export function aimCellTest(lane: Lane, probe: Probe, width: number, threshold: number): boolean {
  const view = probe.viewAt(width);
  const cones = view.conesAt(threshold);
  const phases = weighCones(cones);
  if (phases === undefined) {
    lane.kernel.skipCells();
    return false;
  }
  const halves = [cones.slice(0, (width + 1) >> 1), cones.slice(width >> 1)];
  const outer = weighCones(halves.map(enclosingCone)) ?? OPEN_CONES;
  const cells = cellCount(probe.length, width);
  writeCones(lane, OUTER_CONES, cells, (column) => outer.weights.at(column < 4 ? 0 : -1));
  writeCones(lane, PHASE_CONES, cells, (column) => phases.weights.at(column));
  lane.kernel.aimCells(
    lane.sketches.cellsAt[width],
    width,
    cells,
    STORED_ERROR * Math.sqrt(cells),
    view.errorPerRoughness,
    outer.gain,
    outer.slack,
    phases.gain,
    phases.slack,
  );
  return true;
}

/** Each pair of cells has two vectors, and so eight columns, of weights. */
function writeCones(
  { shorts }: Lane,
  offset: number,
  cells: number,
  weightsOf: (column: number) => Vector | undefined,
): void {
  for (let column = 0; column < 8; column++) {
    const weights = weightsOf(column) ?? [];
    const at = (offset + (column >> 2) * CONE_BYTES) / 2 + 2 * (column & 3);
    for (let cell = 0; cell < cells + (cells & 1); cell++) {
      shorts[at + 8 * (cell >> 1) + (cell & 1)] = cell < weights.length ? weights[cell] : 0;
    }
  }
}
