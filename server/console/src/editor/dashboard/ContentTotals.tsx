import AddIcon from '@mui/icons-material/Add';
import {Button, Divider, Stack, Typography} from '@mui/material';
import {useGetList} from 'react-admin';
import {Link} from 'react-router-dom';
import {formatTotal} from '../data/formatTotal';
import {Section} from '../layout/Section';

export function ContentTotals() {
  return (
    <Section
      title="Content"
      description="A model needs a brand, and a variant needs a model.">
      <Stack divider={<Divider />} spacing={1.25}>
        {['brand', 'model', 'variant', 'article', 'dealer'].map(noun => (
          <TotalRow key={noun} noun={noun} />
        ))}
      </Stack>
    </Section>
  );
}

function TotalRow({noun}: {noun: string}) {
  const resource = `${noun}s`;
  const {data, total} = useGetList(resource, {
    pagination: {page: 1, perPage: 1},
  });
  return (
    <Stack
      direction="row"
      sx={{alignItems: 'center', justifyContent: 'space-between'}}>
      <Typography>
        {data ? formatTotal(total) : '…'} {total === 1 ? noun : resource}
      </Typography>
      <Button
        component={Link}
        to={`/${resource}/create`}
        startIcon={<AddIcon />}>
        New {noun}
      </Button>
    </Stack>
  );
}
