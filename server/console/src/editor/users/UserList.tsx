import {Link} from '@mui/material';
import {Link as RouterLink} from 'react-router-dom';
import type {Schemas} from '../../api/apiTypes';
import {StatusChip} from '../../components/StatusChip';
import {formatCount, formatDate} from '../../format';
import {createSelectFilter, searchFilter} from '../lists/filters';
import {getFilteredListPath} from '../lists/getFilteredListPath';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {RecordSummary} from '../lists/RecordSummary';
import {SuspensionButton} from './SuspensionButton';

const Column = ListColumn<Schemas['StaffUser']>;

export function UserList() {
  return (
    <ListPage
      title="Users"
      description="Everyone who has signed in. Numbers are masked."
      emptyMessage="Users appear here after their first sign-in."
      sort={{field: 'createdAt', order: 'DESC'}}
      filters={[
        searchFilter,
        createSelectFilter('isSuspended', 'Status', {
          false: 'Active',
          true: 'Suspended',
        }),
      ]}>
      <Column
        source="displayName"
        label="Name"
        render={user => (
          <RecordSummary
            title={user.displayName || 'No name yet'}
            subtitle={user.maskedPhone}
          />
        )}
      />
      <Column
        source="createdAt"
        label="Joined"
        render={user => formatDate(user.createdAt)}
      />
      <Column
        source="listingCount"
        label="Listings"
        render={user => (
          <Link
            component={RouterLink}
            to={getFilteredListPath('listings', {sellerId: user.id})}>
            {formatCount(user.listingCount, 'listing')}
          </Link>
        )}
      />
      <Column source="reportCount" label="Reports against" />
      <Column
        label="Status"
        render={user => (
          <StatusChip status={user.isSuspended ? 'suspended' : 'active'} />
        )}
      />
      <Column
        align="right"
        render={user =>
          user.role === 'editor' ? (
            'Editor'
          ) : (
            <SuspensionButton userId={user.id} isSuspended={user.isSuspended} />
          )
        }
      />
    </ListPage>
  );
}
