import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SkeletonRows} from '../../components/SkeletonRows';
import type {QueryState} from '../../hooks/QueryState';
import type {Album} from './Album';
import {PhotoGallery} from './PhotoGallery';

interface GalleryScreenContentProps<Data> {
  query: QueryState<Data>;
  toAlbum: (data: Data) => Album;
  initialIndex?: number;
}

/** The full-screen gallery of a model or a listing, with its loading and error states. */
export function GalleryScreenContent<Data>({
  query,
  toAlbum,
  initialIndex = 0,
}: GalleryScreenContentProps<Data>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (query.data !== undefined) {
    return (
      <PhotoGallery
        album={toAlbum(query.data)}
        initialIndex={initialIndex}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('gallery.title')} onBack={navigation.goBack} />
      <QueryContent
        query={query}
        skeleton={<SkeletonRows photoPosition="top" rowCount={1} />}
        errorTitle={t('gallery.errorTitle')}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
