import {COLUMNS, type Column, type ReportLayout, type ReportType} from '@pos/core';
import {translate} from '../../i18n/useText';

export interface TitledColumn {
  column: Column;
  title: string;
}

export const isFigure = (column: Column) => !['text', 'time'].includes(COLUMNS[column]);

export const columnTitle = (column: Column) =>
  translate(column === 'label' ? 'common.name' : `column.${column}`);

export const columnsOf = (type: ReportType, {columns}: ReportLayout): TitledColumn[] =>
  columns.map(column => ({
    column,
    title: column === 'label' ? translate(`rowsOf.${type}`) : columnTitle(column),
  }));
