import {Box, Card, Stack, Typography} from '@mui/material';
import type {Schemas} from '../../api/apiTypes';
import {StatusChip} from '../../components/StatusChip';
import {UserText} from '../../components/UserText';
import {formatDateTime, formatNumber, formatRupees} from '../../format';
import {FUEL_LABELS, TRANSMISSION_LABELS} from '../../labels';
import {CITY_LABELS} from '../data/places';
import {formatListingTitle} from './formatListingTitle';

export function ListingFacts({listing}: {listing: Schemas['StaffListing']}) {
  const facts = {
    Variant: listing.variantName ?? '–',
    Driven: `${formatNumber(listing.kmDriven)} km`,
    'Fuel and gearbox': `${FUEL_LABELS[listing.fuel]}, ${TRANSMISSION_LABELS[listing.transmission]}`,
    Owners: listing.owners,
    City: CITY_LABELS[listing.city],
    Submitted: formatDateTime(listing.submittedAt),
  };
  return (
    <Card sx={{p: 2.5, mb: 2}}>
      <UserText variant="h2">{formatListingTitle(listing)}</UserText>
      <Stack
        direction="row"
        sx={{alignItems: 'center', justifyContent: 'space-between'}}>
        <Typography sx={{fontSize: 26, fontWeight: 700}}>
          {formatRupees(listing.price)}
        </Typography>
        <StatusChip status={listing.status} />
      </Stack>
      <Box
        component="dl"
        sx={{
          display: 'grid',
          gridTemplateColumns: '1fr 1fr',
          gap: 1.25,
          mt: 1,
          mb: 0,
        }}>
        {Object.entries(facts).map(([label, value]) => (
          <div key={label}>
            <Typography component="dt" variant="caption" color="textSecondary">
              {label}
            </Typography>
            <Typography component="dd" variant="body2">
              {value}
            </Typography>
          </div>
        ))}
      </Box>
    </Card>
  );
}
