import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/apiTypes';
import {Button} from '../../../components/Button';
import {useIsOffline} from '../../../hooks/useIsOffline';

export type ListingAction =
  'edit' | 'resubmit' | 'markSold' | 'renew' | 'delete';

const ACTIONS_BY_STATUS: Record<Schemas['ListingStatus'], ListingAction[]> = {
  pending: ['edit', 'markSold', 'delete'],
  live: ['edit', 'markSold', 'delete'],
  rejected: ['resubmit', 'delete'],
  expired: ['renew', 'edit', 'markSold', 'delete'],
  sold: ['delete'],
};

const BUTTON_VARIANTS = {
  edit: 'secondary',
  resubmit: 'secondary',
  markSold: 'secondary',
  renew: 'outline',
  delete: 'danger',
} as const;

export interface OwnListingActionsProps {
  listing: Schemas['OwnListing'];
  /** The pressed button shows a spinner while a returned promise is pending. */
  onAction: (action: ListingAction, listing: Schemas['OwnListing']) => unknown;
}

export function OwnListingActions({listing, onAction}: OwnListingActionsProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  return (
    <View style={styles.actions}>
      {ACTIONS_BY_STATUS[listing.status].map(action => (
        <Button
          key={action}
          size="small"
          variant={BUTTON_VARIANTS[action]}
          label={t(`sell.mine.actions.${action}`)}
          isDisabled={isOffline}
          onPress={() => onAction(action, listing)}
          style={action === 'renew' ? styles.fullWidthAction : styles.action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1, minWidth: 80},
  fullWidthAction: {width: '100%'},
});
