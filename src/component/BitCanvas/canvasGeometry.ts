import findLast from 'lodash/findLast';
import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { intersectRanges, type BitRange } from '../../utils/bits/bitRange';
import { combineMasks } from '../../utils/bits/fieldMath';
import { getBitClaims, type BitClaim } from '../../utils/layout/bitClaims';
import { getValidFields } from '../../utils/layout/coverage';
import type { Field } from '../../utils/model/field';
import type { Layout } from '../../utils/model/register';

export type Frame = { left: number; top: number; width: number; height: number };

type CellGeometry = { bitIndex: number; claim: BitClaim; frame: Frame };
type TrackGeometry = { field: Field; bitRange: BitRange; frame: Frame };

type Row = BitRange & { top: number };
type CellSize = { cellWidth: number; cellHeight: number };

export type RowGeometry = Row & {
  cells: CellGeometry[];
  tracks: TrackGeometry[];
  /** The bits whose values the row shows: its own, and those of fields that continue in other rows. */
  shownMask: bigint;
};

/** Positions relative to the canvas. Drawing and hit testing both use it, so they cannot disagree. */
export type CanvasGeometry = CellSize & { height: number; rows: RowGeometry[] };

export const INDEX_LABEL_HEIGHT = 17;

const BITS_PER_NIBBLE = 4;
const CELL_GAP = 3;
const NIBBLE_GAP = 7;
const TRACK_HEIGHT = 22;
const ROW_GAP = 3;

/** Fields stacked deeper than this get no track. Their bits are still hatched as an overlap. */
const MAX_LANE_COUNT = 3;

function getCellSize(canvasWidth: number, columnCount: number): CellSize {
  const gapWidth = (columnCount - 1) * CELL_GAP + (columnCount / BITS_PER_NIBBLE - 1) * NIBBLE_GAP;
  const cellWidth = (canvasWidth - gapWidth) / columnCount;
  if (cellWidth < 28) return { cellWidth, cellHeight: 34 };
  return { cellWidth, cellHeight: cellWidth < 64 ? 44 : 56 };
}

function getRangeFrame({ cellWidth, cellHeight }: CellSize, row: Row, bitRange: BitRange): Frame {
  const getCellLeft = (bitIndex: number): number => {
    const columnIndex = row.msb - bitIndex;
    return columnIndex * (cellWidth + CELL_GAP) + Math.floor(columnIndex / BITS_PER_NIBBLE) * NIBBLE_GAP;
  };
  const left = getCellLeft(bitRange.msb);
  const width = getCellLeft(bitRange.lsb) + cellWidth - left;
  return { left, top: row.top + INDEX_LABEL_HEIGHT, width, height: cellHeight };
}

/** Puts each field's part of `row` in the first lane where it overlaps no other. */
function getTrackLanes(cellSize: CellSize, row: Row, fields: Field[]): TrackGeometry[][] {
  const lanes: TrackGeometry[][] = range(MAX_LANE_COUNT).map(() => []);
  for (const field of fields) {
    const bitRange = intersectRanges(field, row);
    if (!bitRange) continue;
    const laneIndex = lanes.findIndex((lane) =>
      lane.every((track) => !intersectRanges(track.bitRange, bitRange)),
    );
    const cellsFrame = getRangeFrame(cellSize, row, bitRange);
    const top = cellsFrame.top + cellsFrame.height + laneIndex * TRACK_HEIGHT;
    lanes[laneIndex]?.push({ field, bitRange, frame: { ...cellsFrame, top, height: TRACK_HEIGHT } });
  }
  return lanes.filter((lane) => lane.length > 0);
}

export function getCanvasGeometry(layout: Layout, bitsPerRow: number, canvasWidth: number): CanvasGeometry {
  const columnCount = Math.min(bitsPerRow, layout.width);
  const cellSize = getCellSize(canvasWidth, columnCount);
  const claims = getBitClaims(layout);
  const fields = getValidFields(layout);
  const geometry: CanvasGeometry = { ...cellSize, height: 0, rows: [] };

  for (let msb = layout.width - 1; msb >= 0; msb -= columnCount) {
    const row = { msb, lsb: msb - columnCount + 1, top: geometry.height };
    const lanes = getTrackLanes(cellSize, row, fields);
    const cells = range(row.msb, row.lsb - 1, -1).map((bitIndex) => ({
      bitIndex,
      claim: claims[bitIndex] ?? 'unassigned',
      frame: getRangeFrame(cellSize, row, { lsb: bitIndex, msb: bitIndex }),
    }));
    const tracks = lanes.flat();
    const shownMask = combineMasks([row, ...tracks.map(({ field }) => field)]);
    geometry.rows.push({ ...row, cells, tracks, shownMask });
    geometry.height +=
      INDEX_LABEL_HEIGHT + cellSize.cellHeight + Math.max(lanes.length, 1) * TRACK_HEIGHT + ROW_GAP;
  }
  return geometry;
}

/** Returns one frame for each row that `bitRange` crosses. */
export function getRangeFrames(geometry: CanvasGeometry, bitRange: BitRange): Frame[] {
  return geometry.rows.flatMap((row) => {
    const rowRange = intersectRanges(row, bitRange);
    return rowRange ? [getRangeFrame(geometry, row, rowRange)] : [];
  });
}

/** Returns the bit nearest to a point, which may be outside the canvas. */
export function findNearestBit({ rows }: CanvasGeometry, x: number, y: number): number {
  const row = findLast(rows, ({ top }) => top <= y) ?? rows[0];
  return minBy(row?.cells, ({ frame }) => Math.abs(frame.left + frame.width / 2 - x))?.bitIndex ?? 0;
}

export function getCellRadius(cellWidth: number): number {
  return Math.min(10, cellWidth * 0.32);
}
