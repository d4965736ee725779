import AddIcon from '@mui/icons-material/Add';
import {Box, Button} from '@mui/material';
import {useGetList, useRecordContext} from 'react-admin';
import {Link} from 'react-router-dom';
import type {Schemas} from '../../api/apiTypes';
import {QueryContent} from '../../components/QueryContent';
import {formatRupees} from '../../format';
import {FUEL_LABELS, TRANSMISSION_LABELS} from '../../labels';
import {Section} from '../layout/Section';
import {getFilteredListPath} from '../lists/getFilteredListPath';
import {RecordSummary} from '../lists/RecordSummary';

const SHOWN_VARIANT_COUNT = 12;

export function ModelVariants() {
  const modelId = useRecordContext()?.id;
  const query = useGetList<Schemas['StaffVariant']>(
    'variants',
    {
      filter: {modelId},
      sort: {field: 'exShowroomPrice', order: 'ASC'},
      pagination: {page: 1, perPage: SHOWN_VARIANT_COUNT},
    },
    {enabled: modelId !== undefined},
  );
  if (modelId === undefined) {
    return null;
  }
  return (
    <Section
      title="Variants"
      description="The model’s price range comes from its variants.">
      <QueryContent query={query}>
        {variants => (
          <Box
            sx={{
              display: 'grid',
              gridTemplateColumns: 'repeat(auto-fill, minmax(220px, 1fr))',
              gap: 2,
              mb: 2,
            }}>
            {variants.map(variant => (
              <RecordSummary
                key={variant.id}
                title={variant.name}
                subtitle={`${FUEL_LABELS[variant.fuel]} · ${TRANSMISSION_LABELS[variant.transmission]} · ${formatRupees(variant.exShowroomPrice)}`}
                to={`/variants/${variant.id}`}
              />
            ))}
          </Box>
        )}
      </QueryContent>
      <Button
        component={Link}
        to="/variants/create"
        state={{record: {modelId}}}
        variant="outlined"
        startIcon={<AddIcon />}>
        Add a variant
      </Button>
      {(query.total ?? 0) > SHOWN_VARIANT_COUNT && (
        <Button
          component={Link}
          to={getFilteredListPath('variants', {modelId})}
          sx={{ml: 2}}>
          See all {query.total}
        </Button>
      )}
    </Section>
  );
}
