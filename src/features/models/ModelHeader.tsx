import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useServices} from '../../hooks/useServices';
import {colors} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';

interface ModelHeaderProps {
  model: Schemas['ModelDetail'];
  onBack?: () => void;
  topInset: number;
  /** False floats round buttons over the photo; true shows the title and `tabs`. */
  isSolid: boolean;
  tabs: ReactNode;
}

export function ModelHeader({
  model,
  onBack,
  topInset,
  isSolid,
  tabs,
}: ModelHeaderProps) {
  const {t} = useTranslation();
  const {shareSheet} = useServices().device;
  const name = `${model.brandName} ${model.name}`;
  const variant = isSolid ? 'plain' : 'overlay';
  const actions = (
    <IconButton
      icon="share"
      variant={variant}
      label={t('model.share')}
      onPress={() =>
        shareSheet.shareLink({
          url: model.shareUrl,
          message: t('model.shareMessage', {name}),
        })
      }
    />
  );

  return (
    <View
      style={[styles.overlay, {paddingTop: topInset}, isSolid && styles.solid]}>
      {isSolid ? (
        <>
          <ScreenHeader title={name} onBack={onBack} trailing={actions} />
          {tabs}
        </>
      ) : (
        <View style={styles.floatingRow}>
          {onBack && (
            <IconButton
              icon="arrow-back"
              variant="overlay"
              label={t('common.back')}
              onPress={onBack}
              style={styles.backButton}
            />
          )}
          {actions}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  solid: {backgroundColor: colors.background, pointerEvents: 'auto'},
  floatingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  backButton: {marginRight: 'auto'},
});
