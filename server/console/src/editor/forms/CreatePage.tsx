import type {ReactNode} from 'react';
import {
  CreateBase,
  useNotify,
  useRedirect,
  useResourceContext,
} from 'react-admin';
import {PageHeader} from '../layout/PageHeader';
import {BackToListButton} from './BackToListButton';
import {RecordForm} from './RecordForm';

interface CreatePageProps {
  noun: string;
  children: ReactNode;
}

export function CreatePage({noun, children}: CreatePageProps) {
  const resource = useResourceContext();
  const notify = useNotify();
  const redirect = useRedirect();
  return (
    <CreateBase
      mutationOptions={{
        onSuccess(record) {
          notify(`The ${noun} is saved.`, {type: 'success'});
          redirect('edit', resource, record.id);
        },
        // The form shows the failure; react-admin's default would repeat it.
        onError() {},
      }}>
      <PageHeader title={`New ${noun}`}>
        <BackToListButton />
      </PageHeader>
      <RecordForm>{children}</RecordForm>
    </CreateBase>
  );
}
