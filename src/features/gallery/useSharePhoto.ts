import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/showToast';
import {useMediaUri} from '../../hooks/useMediaUri';
import {useServices} from '../../hooks/useServices';
import type {AlbumPhoto} from './Album';

/** Returns a function that downloads the full-size photo and shares it as a file. */
export function useSharePhoto(): (
  photo: AlbumPhoto,
  title: string,
) => Promise<void> {
  const {t} = useTranslation();
  const {fileSystem, shareSheet} = useServices().device;
  const getMediaUri = useMediaUri();

  return async ({url, credit}, title) => {
    const directory = `${fileSystem.cacheDirectory}/shared-photos`;
    const path = directory + url.slice(url.lastIndexOf('/'));
    try {
      await fileSystem.removePath(directory);
      await fileSystem.createDirectory(directory);
      await fileSystem.downloadFile({url: getMediaUri(url, 'full'), path});
      await shareSheet.shareFile({
        path,
        mimeType: 'image/jpeg',
        message: credit ? `${title} · ${t('gallery.credit', {credit})}` : title,
      });
    } catch {
      showToast('error', t('gallery.shareFailed'));
    }
  };
}
