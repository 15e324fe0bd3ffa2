import { MICRODEGREES_PER_DEGREE, type Shapes } from './feed.ts';
import type { FeedArchive } from './FeedArchive.ts';
import { LARGE_TABLE_LIMITS } from './limits.ts';
import { SequencedRows } from './SequencedRows.ts';

const SHAPES = {
  name: 'shapes.txt',
  requiredColumns: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
  limits: LARGE_TABLE_LIMITS,
} as const;

const LAT = 0;
const LNG = 1;

/** Reads the shapes in `shapeIndexesById`. One that shapes.txt lacks has no points. */
export async function readShapes(
  archive: FeedArchive,
  shapeIndexesById: Map<string, number>,
): Promise<Shapes> {
  const points = new SequencedRows(2);
  let shapeId: string | undefined;
  let shapeIndex: number | undefined;

  await archive.readTable(SHAPES, (row, columns) => {
    const rowShapeId = row.getRequiredText(columns.shape_id);
    if (rowShapeId !== shapeId) {
      shapeId = rowShapeId;
      shapeIndex = shapeIndexesById.get(shapeId);
    }
    if (shapeIndex === undefined) {
      return;
    }
    const lat = row.getDegrees(columns.shape_pt_lat, 90);
    const lng = row.getDegrees(columns.shape_pt_lon, 180);
    if (lat === 0 && lng === 0) {
      archive.addRowWarning('Shape points without a position were left out', row, columns.shape_id);
      return;
    }
    const rowIndex = points.addRow(shapeIndex, row.getInteger(columns.shape_pt_sequence));
    points.setValue(rowIndex, LAT, Math.round(lat * MICRODEGREES_PER_DEGREE));
    points.setValue(rowIndex, LNG, Math.round(lng * MICRODEGREES_PER_DEGREE));
  });

  const { offsets, rowIndexes } = points.sortByGroup(shapeIndexesById.size);
  return {
    offsets,
    lats: rowIndexes.map((rowIndex) => points.getValue(rowIndex, LAT)),
    lngs: rowIndexes.map((rowIndex) => points.getValue(rowIndex, LNG)),
  };
}
