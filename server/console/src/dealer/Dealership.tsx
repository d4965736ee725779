import {Badge, MenuItem, Tab, Tabs, TextField, Typography} from '@mui/material';
import {useState} from 'react';
import {Link, Navigate, Route, Routes, useMatch} from 'react-router-dom';
import type {Schemas} from '../api/apiTypes';
import {BookingList} from './BookingList';
import {EnquiryList} from './EnquiryList';
import {EnquiryPage} from './EnquiryPage';
import {useEnquiries} from './useEnquiries';

/** One login phone may serve several showrooms, and always serves at least one. */
export function Dealership({dealers}: {dealers: Schemas['Dealer'][]}) {
  const [dealerId, setDealerId] = useState(dealers[0]!.id);
  const isEnquiriesTab = useMatch('/enquiries/*') !== null;
  const unreadCount = useEnquiries(dealerId).data?.filter(
    enquiry => enquiry.unreadCount > 0,
  ).length;
  return (
    <>
      {dealers.length === 1 ? (
        <Typography variant="h1">{dealers[0]!.name}</Typography>
      ) : (
        <TextField
          select
          label="Showroom"
          value={dealerId}
          onChange={event => setDealerId(event.target.value)}>
          {dealers.map(dealer => (
            <MenuItem
              key={dealer.id}
              value={dealer.id}
              sx={{whiteSpace: 'normal'}}>
              {dealer.name}, {dealer.addressText}
            </MenuItem>
          ))}
        </TextField>
      )}
      <Tabs
        value={isEnquiriesTab ? 1 : 0}
        variant="fullWidth"
        sx={{mb: 2, borderBottom: 1, borderColor: 'divider'}}>
        <Tab component={Link} to="/" label="Test drives" />
        <Tab
          component={Link}
          to="/enquiries"
          label={
            <Badge color="secondary" badgeContent={unreadCount} sx={{px: 1.5}}>
              Enquiries
            </Badge>
          }
        />
      </Tabs>
      <Routes key={dealerId}>
        <Route index element={<BookingList dealerId={dealerId} />} />
        <Route path="enquiries" element={<EnquiryList dealerId={dealerId} />} />
        <Route
          path="enquiries/:enquiryId"
          element={<EnquiryPage dealerId={dealerId} />}
        />
        <Route path="*" element={<Navigate to="/" replace />} />
      </Routes>
    </>
  );
}
