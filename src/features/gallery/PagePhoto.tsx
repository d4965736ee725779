import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {MessageState} from '../../components/MessageState';
import {useImageFailure} from '../../hooks/useImageFailure';
import {useMediaUri} from '../../hooks/useMediaUri';

interface PagePhotoProps {
  url: string;
  label: string;
  /** Only the current page loads the full-size photo. */
  isCurrent: boolean;
}

/** The carousel's cached size shows until the full-size photo covers it. */
export function PagePhoto({url, label, isCurrent}: PagePhotoProps) {
  const {t} = useTranslation();
  const getMediaUri = useMediaUri();
  const previewUri = getMediaUri(url, 'hero');
  const fullUri = getMediaUri(url, 'full');
  const preview = useImageFailure(previewUri);
  const full = useImageFailure(fullUri);

  if (preview.hasFailed && full.hasFailed) {
    return (
      <MessageState
        icon="image-not-supported"
        title={t('gallery.photoErrorTitle')}
        message={t('errors.codes.NETWORK_ERROR')}
        action={{
          label: t('common.retry'),
          onPress: () => [preview, full].forEach(image => image.clearFailure()),
        }}
      />
    );
  }
  return (
    <>
      {!preview.hasFailed && (
        <Image
          source={{uri: previewUri}}
          resizeMode="contain"
          onError={preview.handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isCurrent && !full.hasFailed && (
        <Image
          accessible
          aria-label={label}
          source={{uri: fullUri}}
          resizeMode="contain"
          resizeMethod="none"
          onError={full.handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
