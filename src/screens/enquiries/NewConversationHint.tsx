import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {MessageState} from '../../components/MessageState';

interface NewConversationHintProps {
  isDealer: boolean;
}

export function NewConversationHint({isDealer}: NewConversationHintProps) {
  const {t} = useTranslation();
  const recipient = isDealer ? 'dealer' : 'seller';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MessageState
        icon="forum"
        title={t(`enquiries.startTitle.${recipient}`)}
        message={t(`enquiries.startMessage.${recipient}`)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
