import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {catalogueApi} from '../../api/catalogueApi';
import {IconButton} from '../../components/IconButton';
import {
  MessageState,
  type MessageStateProps,
} from '../../components/MessageState';
import {QueryContent} from '../../components/QueryContent';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {Spinner} from '../../components/Spinner';
import {getEntryFilePath} from '../../features/library/libraryPaths';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useServices} from '../../hooks/useServices';
import {selectLibraryEntry} from '../../store/librarySlice';
import {useAppSelector} from '../../store/storeHooks';
import {BrochureProgress} from './BrochureProgress';
import {PdfViewer} from './PdfViewer';
import {shareBrochure} from './shareBrochure';
import {useBrochureDownload} from './useBrochureDownload';

interface BrochureDetailProps {
  modelId: string;
  /** Omit it in a detail pane. */
  onBack?: () => void;
}

/** Shows the saved brochure, downloading it first if needed. */
export function BrochureDetail({modelId, onBack}: BrochureDetailProps) {
  const {t} = useTranslation();
  const {device} = useServices();
  const entry = useAppSelector(state => selectLibraryEntry(state, modelId));
  const query = useCachedQuery(catalogueApi.endpoints.getModel, modelId);
  const download = useBrochureDownload(query.data, entry);
  const absentState: MessageStateProps = {
    icon: 'picture-as-pdf',
    title: t('library.brochure.absent.title'),
    message: t('library.brochure.absent.message'),
    action: onBack && {
      label: t('library.brochure.absent.action'),
      onPress: onBack,
    },
  };

  return (
    <>
      <ScreenHeader
        title={entry?.title ?? t('library.types.brochure')}
        onBack={onBack}
        trailing={
          entry && (
            <IconButton
              icon="share"
              label={t('library.brochure.share')}
              onPress={() =>
                shareBrochure(device, entry).catch(() =>
                  showToast('error', t('library.brochure.shareFailed')),
                )
              }
            />
          )
        }
      />
      {entry ? (
        <PdfViewer
          key={entry.directoryName}
          path={getEntryFilePath(device.fileSystem, entry, 'brochure')}
          title={entry.title}
        />
      ) : (
        <QueryContent
          query={query}
          skeleton={<Spinner size="large" style={styles.spinner} />}
          errorTitle={t('library.brochure.failed.title')}
          notFoundState={absentState}>
          {model =>
            model.brochureUrl ? (
              <BrochureProgress model={model} download={download} />
            ) : (
              <MessageState {...absentState} />
            )
          }
        </QueryContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({spinner: {flex: 1}});
