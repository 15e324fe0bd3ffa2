import { z } from 'zod';

import type { CalendarDate } from '../lib/calendar.ts';
import { InputFileError } from '../lib/InputFileError.ts';
import { MAX_TIME_HOURS } from './limits.ts';

const MAX_INTEGER = 2 ** 31 - 1;
const MAX_QUOTED_VALUE_LENGTH = 60;
const dateSchema = z.iso.date();

/** `index` is -1 for an optional column that the file lacks. */
export interface Column {
  name: string;
  index: number;
}

/** The CSV parser does not unquote a field whose opening quotation mark follows padding. */
export function cleanField(field: string): string {
  const text = field.trim();
  return field[0] === ' ' ? text.replace(/^"(.*)"$/, '$1') : text;
}

/** The current row of a table. One instance is reused, because a table has millions of rows. */
export class Row {
  readonly fileName: string;
  fields: string[] = [];
  lineNumber = 0;
  private lastTime = { text: '', seconds: 0 };
  private readonly secondsByTime = new Map<string, number>();

  constructor(fileName: string) {
    this.fileName = fileName;
  }

  /** Returns the trimmed field, which is empty if the column or the field is absent. */
  getText(column: Column): string {
    return column.index < 0 ? '' : cleanField(this.fields[column.index] ?? '');
  }

  getRequiredText(column: Column): string {
    const text = this.getText(column);
    if (text === '') {
      throw this.createError(`${column.name} is empty.`);
    }
    return text;
  }

  getInteger(column: Column): number {
    const value = Number(this.getRequiredText(column));
    if (!Number.isInteger(value) || value < 0 || value > MAX_INTEGER) {
      throw this.createValueError(column, 'is not a whole number of 0 or more');
    }
    return value;
  }

  getDegrees(column: Column, maxDegrees: number): number {
    const value = Number(this.getRequiredText(column));
    if (Number.isNaN(value) || Math.abs(value) > maxDegrees) {
      throw this.createValueError(column, `is not a number from -${maxDegrees} to ${maxDegrees}`);
    }
    return value;
  }

  getDate(column: Column): CalendarDate {
    const date = this.getRequiredText(column).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    if (!dateSchema.safeParse(date).success) {
      throw this.createValueError(column, 'is not a date in the form YYYYMMDD');
    }
    return date;
  }

  /** Returns seconds from the start of the service day. */
  getTime(column: Column): number {
    const text = this.getRequiredText(column);
    // A departure time usually repeats the arrival time before it.
    let seconds =
      text === this.lastTime.text ? this.lastTime.seconds : this.secondsByTime.get(text);
    if (seconds === undefined) {
      const match = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/.exec(text);
      if (!match || Number(match[1]) >= MAX_TIME_HOURS) {
        throw this.createValueError(
          column,
          `is not a time from 0:00:00 to ${MAX_TIME_HOURS}:00:00`,
        );
      }
      seconds = Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
      this.secondsByTime.set(text, seconds);
    }
    this.lastTime = { text, seconds };
    return seconds;
  }

  createError(cause: string): InputFileError {
    return new InputFileError(this.fileName, cause, this.lineNumber);
  }

  createValueError(column: Column, cause: string): InputFileError {
    return this.createError(`${this.describeValue(column)} ${cause}.`);
  }

  describeValue(column: Column): string {
    return `${column.name} ${JSON.stringify(this.getText(column).slice(0, MAX_QUOTED_VALUE_LENGTH))}`;
  }
}
