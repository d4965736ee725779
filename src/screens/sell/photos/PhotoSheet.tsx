import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MenuRow} from '../../../components/MenuRow';
import {Photo} from '../../../components/Photo';
import {Sheet} from '../../../components/Sheet';
import type {ListingPhoto} from '../../../domain/listingForm/ListingFormValues';
import {radii} from '../../../theme/metrics';
import {usePhotoUri} from './usePhotoUri';

interface PhotoSheetProps {
  photo: ListingPhoto;
  index: number;
  onMakeCover: () => void;
  onRemove: () => void;
  /** Also called after an action. */
  onClose: () => void;
}

/** Shows a photo as a listing card crops it, with its actions. Open while mounted. */
export function PhotoSheet({
  photo,
  index,
  onMakeCover,
  onRemove,
  onClose,
}: PhotoSheetProps) {
  const {t} = useTranslation();
  const uri = usePhotoUri(photo, 'hero');
  const isCover = index === 0;

  function runAndClose(runAction: () => void): void {
    onClose();
    runAction();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={
        isCover
          ? t('sell.photos.coverLabel')
          : t('sell.photos.photoLabel', {position: index + 1})
      }>
      <Photo uri={uri} borderRadius={radii.card} />
      <View>
        {!isCover && (
          <MenuRow
            icon="star"
            label={t('sell.photos.makeCover')}
            onPress={() => runAndClose(onMakeCover)}
          />
        )}
        <MenuRow
          isDestructive
          icon="delete"
          label={t('sell.photos.remove')}
          onPress={() => runAndClose(onRemove)}
        />
      </View>
    </Sheet>
  );
}
