import {
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TablePagination,
  TableRow,
} from '@mui/material';
import { useState, type ReactNode } from 'react';

const PAGE_SIZE = 10;

interface PlanTableProps<Row> {
  rows: Row[];
  /** What renders each cell, by its column's heading. */
  columns: Record<string, (row: Row) => ReactNode>;
  rowNoun: 'row' | 'feature';
}

export function PlanTable<Row extends { rowNumber: number }>(props: PlanTableProps<Row>) {
  const { rows, columns, rowNoun } = props;
  const [page, setPage] = useState(0);
  return (
    <>
      <TableContainer>
        <Table size="small">
          <TableHead>
            <TableRow>
              <TableCell width={72}>{rowNoun === 'row' ? 'Row' : 'Feature'}</TableCell>
              {Object.keys(columns).map((heading) => (
                <TableCell key={heading}>{heading}</TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {rows.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE).map((row) => (
              <TableRow key={row.rowNumber}>
                <TableCell>{row.rowNumber}</TableCell>
                {Object.entries(columns).map(([heading, renderCell]) => (
                  <TableCell key={heading}>{renderCell(row)}</TableCell>
                ))}
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </TableContainer>
      {rows.length > PAGE_SIZE && (
        <TablePagination
          component="div"
          count={rows.length}
          page={page}
          rowsPerPage={PAGE_SIZE}
          rowsPerPageOptions={[]}
          onPageChange={(_event, newPage) => setPage(newPage)}
          sx={{ borderTop: 1, borderColor: 'divider' }}
        />
      )}
    </>
  );
}
