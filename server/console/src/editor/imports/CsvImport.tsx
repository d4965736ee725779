import DownloadIcon from '@mui/icons-material/Download';
import {Button, Stack, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {downloadCSV, useNotify} from 'react-admin';
import {apiClient, readData} from '../../api/apiClient';
import {ApiError} from '../../api/ApiError';
import type {Schemas} from '../../api/apiTypes';
import {LoadingState} from '../../components/LoadingState';
import {formatCount} from '../../format';
import {UploadButton} from '../forms/UploadButton';
import {BottomBar} from '../layout/BottomBar';
import {Section} from '../layout/Section';
import {ImportChanges} from './ImportChanges';
import {ImportErrors} from './ImportErrors';

export type ImportKind = 'variants' | 'dealers';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMN_DESCRIPTIONS: Record<ImportKind, string> = {
  variants:
    'Columns: Brand, Model, Vehicle type, Body type, Variant, Fuel, Transmission and Ex-showroom price. Optional: Engine cc, Motor kW, Length mm, and specifications headed “Group: Label (unit)”. Missing brands and models are created.',
  dealers:
    'Columns: Name, Brands, Vehicle type, Address, City, Latitude, Longitude, Phone, Login phone, Hours and Verified. A row with a known name and city updates that dealer.',
};

export function CsvImport({kind}: {kind: ImportKind}) {
  const notify = useNotify();
  const {
    mutate,
    data: result,
    error,
    variables,
    isPending,
  } = useMutation<
    Schemas['ImportResult'],
    ApiError,
    {file: File; dryRun: 'true' | 'false'}
  >({
    mutationFn: ({file, dryRun}) => sendFile(kind, file, dryRun),
  });
  const changeCount = result ? result.createdCount + result.updatedCount : 0;

  return (
    <>
      <Section title="Choose a file" description={COLUMN_DESCRIPTIONS[kind]}>
        <Stack
          direction="row"
          sx={{alignItems: 'center', flexWrap: 'wrap', gap: 2}}>
          <UploadButton
            label="Check a CSV file"
            accept=".csv,.tsv,.txt"
            onFile={async file => mutate({file, dryRun: 'true'})}
          />
          <Button
            startIcon={<DownloadIcon />}
            onClick={() =>
              downloadTemplate(kind).catch(({message}: Error) =>
                notify(message, {type: 'error'}),
              )
            }>
            Download the template
          </Button>
          <Typography variant="body2" color="textSecondary">
            Up to 5 MB. Checking changes nothing.
          </Typography>
        </Stack>
      </Section>
      {variables && (
        <Section title={variables.file.name}>
          {isPending && <LoadingState />}
          {error && <ImportErrors error={error} />}
          {result && <ImportChanges result={result} />}
        </Section>
      )}
      {variables && result?.isDryRun && changeCount > 0 && (
        <BottomBar>
          <Button
            variant="contained"
            color="secondary"
            size="large"
            onClick={() => mutate({file: variables.file, dryRun: 'false'})}>
            Import {formatCount(changeCount, 'row')}
          </Button>
        </BottomBar>
      )}
    </>
  );
}

async function sendFile(
  kind: ImportKind,
  file: File,
  dryRun: 'true' | 'false',
): Promise<Schemas['ImportResult']> {
  if (file.size > MAX_FILE_BYTES) {
    throw new ApiError({
      errorCode: 'PAYLOAD_TOO_LARGE',
      message: `file.size is ${file.size}; the limit is ${MAX_FILE_BYTES}`,
    });
  }
  return readData(
    apiClient.POST(`/staff/imports/${kind}`, {
      params: {query: {dryRun}},
      headers: {'Content-Type': 'text/csv'},
      body: file.name,
      // Sent as bytes, because the server detects the encoding.
      bodySerializer: () => file,
    }),
  );
}

async function downloadTemplate(kind: ImportKind): Promise<void> {
  const text = await readData(
    apiClient.GET(`/staff/imports/${kind}/template`, {parseAs: 'text'}),
  );
  // Decoding drops the mark, without which Excel does not read UTF-8.
  downloadCSV(BYTE_ORDER_MARK + text, `pahiya-${kind}`);
}
