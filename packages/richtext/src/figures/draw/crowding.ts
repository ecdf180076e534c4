import { clipPolyline } from './clip.ts';
import { along, type Box, distance, pairs, type Vec } from './vectors.ts';

const CELL = 2;
const OUTSIDE_COST = 3;

/** A coarse map of the ink on a canvas, from which labels choose the clearest place. */
export class Crowding {
  private readonly room: Box;
  private readonly columns: number;
  private readonly rows: number;
  private readonly cells: Uint8Array;

  constructor(room: Box) {
    this.room = room;
    this.columns = Math.ceil((room.right - room.left) / CELL) + 1;
    this.rows = Math.ceil((room.bottom - room.top) / CELL) + 1;
    this.cells = new Uint8Array(this.columns * this.rows);
  }

  markLine(points: Vec[], cost: number): void {
    for (const [from, to] of clipPolyline(points, this.room).flatMap(pairs)) {
      const steps = Math.ceil(distance(from, to) / CELL) || 1;
      for (let step = 0; step <= steps; step++) {
        const { x, y } = along(from, to, step / steps);
        this.markBox({ left: x, top: y, right: x, bottom: y }, cost);
      }
    }
  }

  markBox(box: Box, cost: number): void {
    this.visit(box, (index) => {
      this.cells[index] = Math.max(this.cells[index] ?? 0, cost);
    });
  }

  /** How much ink the box would cover. Sticking out of the room counts as ink. */
  cost(box: Box): number {
    let total = 0;
    const outside = this.visit(box, (index) => {
      total += this.cells[index] ?? 0;
    });
    return total + outside * OUTSIDE_COST;
  }

  /** Visits the cells under the box, and counts those that fall outside the room. */
  private visit(box: Box, onCell: (index: number) => void): number {
    const column = (x: number) => Math.round((x - this.room.left) / CELL);
    const row = (y: number) => Math.round((y - this.room.top) / CELL);
    const [left, right, top, bottom] = [column(box.left), column(box.right), row(box.top), row(box.bottom)];
    let outside = (right - left + 1) * (bottom - top + 1);
    for (let y = Math.max(top, 0); y <= Math.min(bottom, this.rows - 1); y++) {
      for (let x = Math.max(left, 0); x <= Math.min(right, this.columns - 1); x++) {
        onCell(y * this.columns + x);
        outside--;
      }
    }
    return outside;
  }
}
