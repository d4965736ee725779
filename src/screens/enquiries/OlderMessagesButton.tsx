import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {enquiriesApi} from '../../api/enquiriesApi';
import {Button} from '../../components/Button';
import {showToast} from '../../components/showToast';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useAppDispatch} from '../../store/storeHooks';
import {spacing} from '../../theme/metrics';

interface OlderMessagesButtonProps {
  enquiryId: string;
  cursor: string;
}

export function OlderMessagesButton({
  enquiryId,
  cursor,
}: OlderMessagesButtonProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const [listOlderMessages] = enquiriesApi.useListOlderMessagesMutation();

  async function loadOlderMessages(): Promise<void> {
    const {data: older, error} = await listOlderMessages({enquiryId, cursor});
    if (!older) {
      showToast('error', getErrorMessage(error));
      return;
    }
    dispatch(
      enquiriesApi.util.updateQueryData('listMessages', enquiryId, page => {
        // A refetch may have replaced the page that `cursor` continues.
        if (page.nextCursor === cursor) {
          page.items.push(...older.items);
          page.nextCursor = older.nextCursor;
        }
      }),
    );
  }

  return (
    <Button
      label={t('enquiries.showOlder')}
      variant="secondary"
      size="small"
      isDisabled={isOffline}
      onPress={loadOlderMessages}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
