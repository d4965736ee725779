import {apiClient} from '../../api/apiClient';
import type {Schemas} from '../../api/apiTypes';
import {StatusChip} from '../../components/StatusChip';
import {UserText} from '../../components/UserText';
import {formatDateTime} from '../../format';
import {ActionButton} from '../lists/ActionButton';
import {createSelectFilter, searchFilter} from '../lists/filters';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {RecordSummary} from '../lists/RecordSummary';

const Column = ListColumn<Schemas['StaffFeedback']>;

export function FeedbackList() {
  return (
    <ListPage
      title="Feedback"
      description="What people have sent from the app."
      emptyMessage="Nobody has sent feedback yet."
      sort={{field: 'createdAt', order: 'DESC'}}
      filterDefaultValues={{isHandled: 'false'}}
      filters={[
        searchFilter,
        createSelectFilter('isHandled', 'Status', {
          false: 'New',
          true: 'Handled',
        }),
      ]}>
      <Column
        label="Message"
        width="48%"
        render={({text}) => <UserText variant="body2">{text}</UserText>}
      />
      <Column
        label="From"
        render={({userName, appVersion}) => (
          <RecordSummary
            title={userName || 'Guest'}
            subtitle={`App ${appVersion}`}
          />
        )}
      />
      <Column
        source="createdAt"
        label="Received"
        render={({createdAt}) => formatDateTime(createdAt)}
      />
      <Column
        align="right"
        render={({id, isHandled}) =>
          isHandled ? (
            <StatusChip status="handled" />
          ) : (
            <ActionButton
              label="Mark handled"
              successMessage="Marked as handled."
              sendAction={() =>
                apiClient.POST('/staff/feedback/{id}/mark-handled', {
                  params: {path: {id}},
                })
              }
            />
          )
        }
      />
    </ListPage>
  );
}
