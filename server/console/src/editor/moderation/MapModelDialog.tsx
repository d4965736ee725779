import {required} from 'react-admin';
import {apiClient} from '../../api/apiClient';
import type {Schemas} from '../../api/apiTypes';
import {FormDialog} from '../forms/FormDialog';
import {RecordSelect} from '../forms/RecordSelect';

interface MapModelDialogProps {
  listing: Schemas['StaffListing'];
  onClose(): void;
}

export function MapModelDialog({listing, onClose}: MapModelDialogProps) {
  return (
    <FormDialog
      title="Map to a catalogue model"
      description={`The seller typed “${listing.brandName} ${listing.modelName}”. The listing takes the name of the model that you choose.`}
      submitLabel="Map model"
      successMessage="The listing is mapped."
      sendValues={({modelId}) =>
        apiClient.POST('/staff/listings/{id}/map-model', {
          params: {path: {id: listing.id}},
          body: {expectedVersion: listing.version, modelId},
        })
      }
      onClose={onClose}>
      <RecordSelect
        source="modelId"
        label="Model"
        reference="models"
        autoFocus
        filter={{vehicleType: listing.vehicleType}}
        validate={required()}
      />
    </FormDialog>
  );
}
