import AddIcon from '@mui/icons-material/Add';
import InboxIcon from '@mui/icons-material/Inbox';
import {Button, Card} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {
  DataTable,
  FilterForm,
  ListBase,
  Pagination,
  useListContext,
  type DataTableProps,
  type ListBaseProps,
} from 'react-admin';
import {Link} from 'react-router-dom';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {LoadingState} from '../../components/LoadingState';
import {PageHeader} from '../layout/PageHeader';
import {stackedTableStyles} from './stackedTableStyles';

interface TableProps extends Pick<DataTableProps, 'expand'> {
  /** Shown when the list is empty without any filter. */
  emptyMessage: string;
  rowClick?: 'edit' | 'show' | 'expand';
  /** The columns. */
  children: ReactNode;
}

interface ListPageProps
  extends TableProps, Pick<ListBaseProps, 'sort' | 'filterDefaultValues'> {
  title: string;
  description: string;
  filters?: ReactElement[];
  /** Adds a button that opens the resource's create page. */
  createLabel?: string;
  actions?: ReactNode;
}

export function ListPage({
  title,
  description,
  filters,
  createLabel,
  actions,
  sort,
  filterDefaultValues,
  ...tableProps
}: ListPageProps) {
  return (
    <ListBase
      perPage={25}
      // The table shows a failure to load.
      queryOptions={{onError() {}}}
      sort={sort}
      filterDefaultValues={filterDefaultValues}>
      <PageHeader title={title} description={description}>
        {actions}
        {createLabel && (
          <Button
            component={Link}
            to="create"
            variant="contained"
            color="secondary"
            startIcon={<AddIcon />}>
            {createLabel}
          </Button>
        )}
      </PageHeader>
      {filters && <FilterForm filters={filters} />}
      <Card sx={{overflowX: 'auto'}}>
        <ListTable {...tableProps} />
      </Card>
    </ListBase>
  );
}

function ListTable({emptyMessage, rowClick, ...tableProps}: TableProps) {
  const {error, isPending, total, filterValues, setFilters, refetch} =
    useListContext();
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (isPending) {
    return <LoadingState />;
  }
  if (total === 0) {
    return Object.keys(filterValues).length > 0 ? (
      <EmptyState
        icon={<InboxIcon />}
        title="Nothing to show"
        message="No record matches these filters."
        action={
          <Button variant="outlined" onClick={() => setFilters({})}>
            Clear filters
          </Button>
        }
      />
    ) : (
      <EmptyState
        icon={<InboxIcon />}
        title="Nothing here yet"
        message={emptyMessage}
      />
    );
  }
  return (
    <>
      <DataTable
        bulkActionButtons={false}
        rowClick={rowClick ?? false}
        sx={stackedTableStyles}
        {...tableProps}
      />
      <Pagination rowsPerPageOptions={[10, 25, 50]} />
    </>
  );
}
