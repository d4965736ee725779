import {useState} from 'react';
import {Admin, CustomRoutes, memoryStore, Resource} from 'react-admin';
import {Route} from 'react-router-dom';
import {createQueryClient} from '../api/createQueryClient';
import {NotFoundState} from '../components/NotFoundState';
import {Dashboard} from './dashboard/Dashboard';
import {dataProvider} from './data/dataProvider';
import {i18nProvider} from './i18nProvider';
import {ImportPage} from './imports/ImportPage';
import {EditorLayout} from './layout/EditorLayout';
import {editorTheme} from './layout/editorTheme';
import {ModerationQueue} from './moderation/ModerationQueue';
import {resources} from './resources';
import {SettingsPage} from './settings/SettingsPage';

export default function EditorConsole() {
  // Created for each mount, so that nothing outlives a sign-out.
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(() => memoryStore());
  return (
    <Admin
      disableTelemetry
      title="Pahiya Console"
      catchAll={NotFoundState}
      dashboard={Dashboard}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      layout={EditorLayout}
      queryClient={queryClient}
      store={store}
      theme={editorTheme}
      darkTheme={null}>
      {resources.map(resource => (
        <Resource key={resource.name} {...resource} />
      ))}
      <CustomRoutes>
        <Route path="/moderation" element={<ModerationQueue />} />
        <Route path="/import" element={<ImportPage />} />
        <Route path="/settings" element={<SettingsPage />} />
      </CustomRoutes>
    </Admin>
  );
}
