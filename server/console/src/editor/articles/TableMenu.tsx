import TableChartIcon from '@mui/icons-material/TableChart';
import {Button, Menu, MenuItem} from '@mui/material';
import type {Editor} from '@tiptap/react';
import {useState} from 'react';

const TABLE_COMMANDS = [
  {name: 'insertTable', label: 'Insert a table'},
  {name: 'addRowAfter', label: 'Add a row below'},
  {name: 'addColumnAfter', label: 'Add a column to the right'},
  {name: 'deleteRow', label: 'Delete this row'},
  {name: 'deleteColumn', label: 'Delete this column'},
  {name: 'deleteTable', label: 'Delete the table'},
] as const;

export function TableMenu({editor}: {editor: Editor}) {
  const [anchor, setAnchor] = useState<HTMLElement>();
  return (
    <>
      <Button
        variant="outlined"
        aria-haspopup="menu"
        startIcon={<TableChartIcon />}
        onClick={event => setAnchor(event.currentTarget)}>
        Table
      </Button>
      {anchor && (
        <Menu open anchorEl={anchor} onClose={() => setAnchor(undefined)}>
          {TABLE_COMMANDS.map(({name, label}) => (
            <MenuItem
              key={name}
              disabled={!editor.can()[name]()}
              onClick={() => {
                setAnchor(undefined);
                editor.chain().focus()[name]().run();
              }}>
              {label}
            </MenuItem>
          ))}
        </Menu>
      )}
    </>
  );
}
