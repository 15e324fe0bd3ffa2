import { z } from 'zod';

import { InputFileError } from '../lib/InputFileError.ts';
import { toCellText } from './cells.ts';
import { findGeometryCenter } from './geometryCenter.ts';
import { MAX_COLUMN_COUNT, SAMPLE_ROW_COUNT, type Table, type TableRow } from './table.ts';

const GEOMETRY_COLUMNS = ['Geometry latitude', 'Geometry longitude'];

/** A property that first appears after this many features is not a column. */
const COLUMN_SCAN_FEATURE_COUNT = 5000;

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});
const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });

type Feature = z.infer<typeof featureSchema>;

/**
 * Reads a FeatureCollection, or one Feature per line. The columns are the center of each geometry,
 * then the properties.
 */
export function readGeoJsonTable(text: string, fileName: string): Table {
  const { featureCount, getValue } = openFeatures(text, fileName);

  function getFeature(index: number): Feature {
    const result = featureSchema.safeParse(getValue(index));
    if (!result.success) {
      throw new InputFileError(fileName, `feature ${index + 1} is not a GeoJSON Feature.`);
    }
    return result.data;
  }

  const leadingFeatures = Array.from(
    { length: Math.min(featureCount, COLUMN_SCAN_FEATURE_COUNT) },
    (_, index) => getFeature(index),
  );
  const propertyNames = [
    ...new Set(leadingFeatures.flatMap((feature) => Object.keys(feature.properties ?? {}))),
  ];
  // `readTable` refuses a table with more columns, so their cells are never needed.
  const cellNames = propertyNames.slice(0, MAX_COLUMN_COUNT);

  function toRow({ geometry, properties }: Feature, index: number): TableRow {
    const center = findGeometryCenter(geometry);
    const values = [center?.lat, center?.lng, ...cellNames.map((name) => properties?.[name])];
    return { rowNumber: index + 1, cells: values.map(toCellText) };
  }

  return {
    columns: [...GEOMETRY_COLUMNS, ...propertyNames],
    rowNoun: 'feature',
    sampleRows: leadingFeatures.slice(0, SAMPLE_ROW_COUNT).map(toRow),
    forEachRow: (visit) => {
      for (let index = 0; index < featureCount; index++) {
        visit(toRow(getFeature(index), index));
      }
    },
  };
}

function openFeatures(text: string, fileName: string) {
  if (isNewlineDelimited(text)) {
    const lines = text.split('\n').filter((line) => line.trim() !== '');
    return {
      featureCount: lines.length,
      getValue: (index: number) => parseJson(lines[index], fileName, `feature ${index + 1}`),
    };
  }

  const document = parseJson(text, fileName, 'the file');
  const features = featureCollectionSchema.safeParse(document).data?.features ?? [document];
  return { featureCount: features.length, getValue: (index: number) => features[index] };
}

/** Within one JSON document, a comma always separates two objects. */
function isNewlineDelimited(text: string): boolean {
  return /^\s*\{[^\n]*\}[ \t]*\n\s*\{/.test(text);
}

function parseJson(text: string, fileName: string, subject: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputFileError(fileName, `${subject} is not valid JSON (${String(error)}).`);
  }
}
