import {Tab, Tabs} from '@mui/material';
import {useState} from 'react';
import {PageHeader} from '../layout/PageHeader';
import {CsvImport, type ImportKind} from './CsvImport';

export function ImportPage() {
  const [kind, setKind] = useState<ImportKind>('variants');
  return (
    <>
      <PageHeader
        title="Import"
        description="Add and update many records from a spreadsheet saved as CSV."
      />
      <Tabs
        value={kind}
        onChange={(_event, value) => setKind(value)}
        sx={{mb: 2}}>
        <Tab value="variants" label="Variants" />
        <Tab value="dealers" label="Dealers" />
      </Tabs>
      <CsvImport key={kind} kind={kind} />
    </>
  );
}
