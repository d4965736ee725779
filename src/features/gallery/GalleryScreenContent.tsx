import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  MessageState,
  type MessageStateProps,
} from '../../components/MessageState';
import {QueryContent} from '../../components/QueryContent';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Spinner} from '../../components/Spinner';
import type {QueryState} from '../../hooks/QueryState';
import type {Album} from './Album';
import {PhotoGallery} from './PhotoGallery';

interface GalleryScreenContentProps<Data> {
  query: QueryState<Data>;
  toAlbum: (data: Data) => Album;
  initialIndex?: number;
}

/** The full-screen gallery of a model or a listing, with its loading, empty and error states. */
export function GalleryScreenContent<Data>({
  query,
  toAlbum,
  initialIndex = 0,
}: GalleryScreenContentProps<Data>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const album = query.data === undefined ? undefined : toAlbum(query.data);
  const emptyState: MessageStateProps = {
    icon: 'image-not-supported',
    title: t('gallery.emptyTitle'),
    message: t('gallery.emptyMessage'),
    action: {label: t('gallery.goBack'), onPress: navigation.goBack},
  };

  if (album && album.photos.length > 0) {
    return (
      <PhotoGallery
        album={album}
        initialIndex={initialIndex}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('gallery.title')} onBack={navigation.goBack} />
      <QueryOfflineBanner query={query} />
      <QueryContent
        query={query}
        skeleton={<Spinner size="large" style={styles.spinner} />}
        errorTitle={t('gallery.errorTitle')}
        notFoundState={emptyState}>
        {() => <MessageState {...emptyState} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({spinner: {flex: 1}});
