import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormContainer} from '../../components/FormContainer';
import {IconCircle} from '../../components/IconCircle';
import {spacing} from '../../theme/metrics';
import {OwnListingSummary} from './myListings/OwnListingSummary';

interface PublishedStateProps {
  listing: Schemas['ListingSummary'];
  onOpenMyListings: () => void;
  onSellAnother: () => void;
}

export function PublishedState({
  listing,
  onOpenMyListings,
  onSellAnother,
}: PublishedStateProps) {
  const {t} = useTranslation();
  return (
    <FormContainer>
      <View style={styles.message}>
        <IconCircle
          icon="check"
          diameter={88}
          color="background"
          backgroundColor="success"
        />
        <AppText role="heading" variant="title" style={styles.text}>
          {t('sell.published.title')}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {t('sell.published.message')}
        </AppText>
      </View>
      <Card padding={spacing.sm}>
        <OwnListingSummary listing={listing} />
      </Card>
      <Button
        label={t('sell.published.openMyListings')}
        onPress={onOpenMyListings}
      />
      <Button
        variant="secondary"
        label={t('sell.published.sellAnother')}
        onPress={onSellAnother}
      />
    </FormContainer>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  text: {maxWidth: 340, textAlign: 'center'},
});
