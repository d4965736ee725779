import {DataTable, type DataTableColumnProps, type RaRecord} from 'react-admin';
import {formatIdentifier} from '../../format';

/** Repeats its heading on each cell, which `stackedTableStyles` shows on a phone. */
export function ListColumn<Item extends RaRecord>(
  props: DataTableColumnProps<Item>,
) {
  const heading =
    props.label ?? (props.source && formatIdentifier(props.source));
  return <DataTable.Col<Item> data-heading={heading} {...props} />;
}
