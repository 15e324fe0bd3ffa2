export interface TableLimits {
  maxUnzippedBytes: number;
  maxLineCount: number;
}

/** For stop_times.txt and shapes.txt, whose rows are stored in typed arrays. */
export const LARGE_TABLE_LIMITS: TableLimits = {
  maxUnzippedBytes: 1_500_000_000,
  maxLineCount: 15_000_000,
};

export const TABLE_LIMITS: TableLimits = { maxUnzippedBytes: 150_000_000, maxLineCount: 1_000_000 };

export const MAX_ZIP_ENTRY_COUNT = 1000;
export const MAX_LINE_LENGTH = 100_000;
export const MAX_TIME_HOURS = 240;

/** The stop times that frequencies.txt may expand to. */
export const MAX_EXPANDED_STOP_TIME_COUNT = 50_000_000;
