import AddIcon from '@mui/icons-material/Add';
import {Button} from '@mui/material';
import type {ReactNode} from 'react';
import {
  ArrayInput,
  SimpleFormIterator,
  useSimpleFormIterator,
} from 'react-admin';

interface RowsInputProps {
  source: string;
  addLabel: string;
  /** The values of an added row. */
  newRow: object;
  /** Puts a row's inputs side by side. */
  inline?: boolean;
  children: ReactNode;
}

/** An ordered array of objects, with buttons to add, move and remove a row. */
export function RowsInput({
  source,
  addLabel,
  newRow,
  inline,
  children,
}: RowsInputProps) {
  return (
    <ArrayInput
      source={source}
      label={false}
      defaultValue={[]}
      helperText={false}
      margin="none">
      <SimpleFormIterator
        inline={inline}
        sx={inline ? undefined : groupStyles}
        disableClear
        addButton={<AddRowButton label={addLabel} newRow={newRow} />}>
        {children}
      </SimpleFormIterator>
    </ArrayInput>
  );
}

function AddRowButton({label, newRow}: {label: string; newRow: object}) {
  const {add} = useSimpleFormIterator();
  return (
    <Button startIcon={<AddIcon />} onClick={() => add(newRow)}>
      {label}
    </Button>
  );
}

const groupStyles = {
  '& > ul > li': {
    mb: 1.5,
    px: 2,
    pb: 0.5,
    borderRadius: 1,
    bgcolor: 'background.default',
  },
};
