import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {articlesApi} from '../../api/articlesApi';
import {IconButton} from '../../components/IconButton';
import {showToast} from '../../components/showToast';
import {Spinner} from '../../components/Spinner';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useIsRestored} from '../../hooks/useIsRestored';
import {useMediaUri} from '../../hooks/useMediaUri';
import {useServices} from '../../hooks/useServices';
import {selectLibraryEntry} from '../../store/librarySlice';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';
import {type ColorName} from '../../theme/colors';
import {sizes} from '../../theme/metrics';
import {deleteLibraryEntries} from '../library/deleteLibraryEntries';
import type {LibraryContent} from '../library/saveLibraryItem';
import {useLibrarySaver} from '../library/useLibrarySaver';
import {createArticleContent} from './createArticleContent';
import {readFontFaceRules} from './readFontFaceRules';

interface SaveArticleButtonProps {
  articleId: string;
  /** The colour of the icon while the article is not saved. */
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Adds an article to the Offline Library, or removes it. */
export function SaveArticleButton({
  articleId,
  color = 'textPrimary',
  style,
}: SaveArticleButtonProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {bundledAssets} = useServices().device;
  const getMediaUri = useMediaUri();
  const isOffline = useIsOffline();
  const isRestored = useIsRestored('library');
  const entry = useAppSelector(state => selectLibraryEntry(state, articleId));
  const {pendingIds, saveItem} = useLibrarySaver();

  async function loadContent(): Promise<LibraryContent> {
    const article = await dispatch(
      articlesApi.endpoints.getArticle.initiate(articleId, {subscribe: false}),
    ).unwrap();
    const fontFaceRules = await readFontFaceRules(bundledAssets);
    return createArticleContent(article, t, fontFaceRules, getMediaUri);
  }

  async function toggleSaved(): Promise<void> {
    if (entry) {
      await dispatch(deleteLibraryEntries([entry]));
      showToast('info', t('news.save.removed'));
    } else if (isOffline) {
      showToast('info', t('news.save.offline'));
    } else {
      const outcome = await saveItem(articleId, loadContent);
      if (outcome === 'saved') {
        showToast('success', t('news.save.saved'));
      } else if (outcome === 'failed') {
        showToast('error', t('news.save.failed'));
      }
    }
  }

  return pendingIds.includes(articleId) ? (
    <View style={[styles.progress, style]}>
      <Spinner label={t('news.save.pending')} />
    </View>
  ) : (
    <IconButton
      icon={entry ? 'download-done' : 'download'}
      label={t(entry ? 'news.save.remove' : 'news.save.add')}
      color={entry ? 'success' : color}
      isDisabled={!isRestored}
      onPress={toggleSaved}
      style={[isOffline && !entry && styles.unavailable, style]}
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unavailable: {opacity: 0.45},
});
