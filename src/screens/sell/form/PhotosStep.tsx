import {useTranslation} from 'react-i18next';
import {ChoiceChips} from '../../../components/ChoiceChips';
import {TextField} from '../../../components/TextField';
import {LISTING_LIMITS} from '../../../domain/listingForm/parseListingForm';
import {PhotosField} from '../photos/PhotosField';
import type {PhotoSelection} from '../photos/usePhotoSelection';
import type {PhotoUploads} from '../photos/usePhotoUploads';
import {DetailsSummary} from './DetailsSummary';
import {useListingField} from './useListingField';

const CONTACT_PREFERENCES = ['chatOnly', 'chatAndCall'] as const;

interface PhotosStepProps {
  selection: PhotoSelection;
  uploads: PhotoUploads;
  onEditDetails: () => void;
}

export function PhotosStep({
  selection,
  uploads,
  onEditDetails,
}: PhotosStepProps) {
  const {t} = useTranslation();
  const {onChange, ...description} = useListingField('description');
  const contactPreference = useListingField('contactPreference');

  return (
    <>
      <DetailsSummary onEdit={onEditDetails} />
      <PhotosField selection={selection} uploads={uploads} />
      <ChoiceChips
        {...contactPreference}
        hint={t(`sell.contact.${contactPreference.value}.hint`)}
        options={CONTACT_PREFERENCES.map(value => ({
          value,
          label: t(`sell.contact.${value}.label`),
        }))}
      />
      <TextField
        {...description}
        multiline
        maxLength={LISTING_LIMITS.description.maxLength}
        placeholder={t('sell.placeholders.description')}
        onChangeText={onChange}
      />
    </>
  );
}
