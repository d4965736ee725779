import type {ReactNode} from 'react';
import {
  DeleteWithConfirmButton,
  EditBase,
  RecordRepresentation,
  useDataProvider,
  useNotify,
  useResourceContext,
  type RaRecord,
} from 'react-admin';
import {useParams} from 'react-router-dom';
import {QueryContent} from '../../components/QueryContent';
import {PageHeader} from '../layout/PageHeader';
import {BackToListButton} from './BackToListButton';
import {ConflictAlert} from './ConflictAlert';
import {RecordForm} from './RecordForm';
import {useVersionConflict} from './useVersionConflict';

interface EditPageProps {
  noun: string;
  children: ReactNode;
}

export function EditPage({noun, children}: EditPageProps) {
  const resource = useResourceContext()!;
  const {id} = useParams();
  const dataProvider = useDataProvider();
  const notify = useNotify();
  const conflict = useVersionConflict(
    async () => (await dataProvider.getOne(resource, {id})).data,
  );
  return (
    <EditBase<RaRecord, Error>
      mutationMode="pessimistic"
      redirectOnError={false}
      // The page shows a failure to load.
      queryOptions={{onError() {}}}
      mutationOptions={{
        onSuccess: () => notify(`The ${noun} is saved.`, {type: 'success'}),
        onError: conflict.detect,
      }}
      render={({record, error = null, refetch}) => (
        <QueryContent query={{data: record, error, refetch}}>
          {() => (
            <>
              <PageHeader title={<RecordRepresentation />}>
                <BackToListButton />
              </PageHeader>
              <RecordForm
                alert={
                  conflict.latestValues && (
                    <ConflictAlert
                      latestValues={conflict.latestValues}
                      onResolved={conflict.clear}
                    />
                  )
                }
                actions={
                  <DeleteWithConfirmButton
                    confirmTitle={`Delete this ${noun}?`}
                    confirmContent="It disappears from the app. This cannot be undone."
                    confirmColor="warning"
                  />
                }>
                {children}
              </RecordForm>
            </>
          )}
        </QueryContent>
      )}
    />
  );
}
