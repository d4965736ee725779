import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  RecordContextProvider,
  SaveContextProvider,
  useNotify,
} from 'react-admin';
import {apiClient, readData} from '../../api/apiClient';
import type {ApiError} from '../../api/ApiError';
import type {Schemas} from '../../api/apiTypes';
import {QueryContent} from '../../components/QueryContent';
import {ConflictAlert} from '../forms/ConflictAlert';
import {RecordForm} from '../forms/RecordForm';
import {useVersionConflict} from '../forms/useVersionConflict';
import {PageHeader} from '../layout/PageHeader';
import {SettingsInputs} from './SettingsInputs';

type Settings = Schemas['StaffSettings'];

const QUERY_KEY = ['settings'];

export function SettingsPage() {
  const notify = useNotify();
  const queryClient = useQueryClient();
  // A refetch would reset the form.
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: fetchSettings,
    gcTime: 0,
    refetchOnReconnect: false,
  });
  const conflict = useVersionConflict(fetchSettings);

  /** Resolves with the field errors, if any, as react-admin's forms expect. */
  function saveSettings(values: Partial<Settings>): Promise<object | void> {
    const body = {...values, expectedVersion: values.version!};
    return readData(apiClient.PUT('/staff/settings', {body})).then(
      settings => {
        queryClient.setQueryData(QUERY_KEY, settings);
        notify('The settings are saved.', {type: 'success'});
      },
      (error: ApiError) => {
        conflict.detect(error);
        return error.body.errors;
      },
    );
  }

  return (
    <>
      <PageHeader
        title="Settings"
        description="The helpline and legal texts that the app shows."
      />
      <QueryContent query={query}>
        {settings => (
          <RecordContextProvider value={settings}>
            <SaveContextProvider value={{save: saveSettings}}>
              <RecordForm
                alert={
                  conflict.latestValues && (
                    <ConflictAlert
                      latestValues={conflict.latestValues}
                      onResolved={conflict.clear}
                    />
                  )
                }>
                <SettingsInputs defaultTexts={settings.defaultTexts} />
              </RecordForm>
            </SaveContextProvider>
          </RecordContextProvider>
        )}
      </QueryContent>
    </>
  );
}

function fetchSettings(): Promise<Settings> {
  return readData(apiClient.GET('/staff/settings'));
}
