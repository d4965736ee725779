import {Stack} from '@mui/material';
import type {Schemas} from '../../api/apiTypes';
import {StatusChip} from '../../components/StatusChip';
import {formatCount, formatDate, formatRupees} from '../../format';
import {Section} from '../layout/Section';
import {RecordSummary} from '../lists/RecordSummary';
import {SuspensionButton} from '../users/SuspensionButton';
import {formatListingTitle} from './formatListingTitle';

export function SellerHistory({listing}: {listing: Schemas['StaffListing']}) {
  const {isSuspended, listingCount, reportCount, otherListings} =
    listing.sellerHistory;
  const summary = [
    `Joined ${formatDate(listing.seller.memberSince)}`,
    formatCount(listingCount, 'listing'),
    formatCount(reportCount, 'report'),
  ].join(' · ');
  return (
    <Section title={`Seller: ${listing.sellerName}`} description={summary}>
      <Stack spacing={1.5}>
        {otherListings.map(other => (
          <Stack
            key={other.id}
            direction="row"
            spacing={1}
            sx={{alignItems: 'center', justifyContent: 'space-between'}}>
            <RecordSummary
              title={formatListingTitle(other)}
              subtitle={other.rejectionReason ?? formatRupees(other.price)}
              photoUrl={other.coverUrl}
              to={`/listings/${other.id}/show`}
            />
            <StatusChip status={other.status} />
          </Stack>
        ))}
        <Stack direction="row" spacing={1} sx={{alignItems: 'center'}}>
          {isSuspended && <StatusChip status="suspended" />}
          <SuspensionButton
            userId={listing.sellerId}
            isSuspended={isSuspended}
          />
        </Stack>
      </Stack>
    </Section>
  );
}
