import {Table, TableBody, TableCell, TableHead, TableRow} from '@mui/material';

interface TextTableProps {
  headings: string[];
  rows: Array<Array<string | number>>;
}

export function TextTable({headings, rows}: TextTableProps) {
  return (
    <Table size="small">
      <TableHead>
        <TableRow>
          {headings.map(heading => (
            <TableCell key={heading}>{heading}</TableCell>
          ))}
        </TableRow>
      </TableHead>
      <TableBody>
        {rows.map((cells, rowIndex) => (
          <TableRow key={rowIndex}>
            {cells.map((cell, cellIndex) => (
              <TableCell
                key={cellIndex}
                sx={{
                  minWidth: {xs: 80, sm: 140},
                  verticalAlign: 'top',
                  whiteSpace: 'pre-line',
                  overflowWrap: 'anywhere',
                }}>
                {cell}
              </TableCell>
            ))}
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
