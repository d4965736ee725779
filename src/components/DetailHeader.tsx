import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {colors} from '../theme/colors';
import {sizes, spacing} from '../theme/metrics';
import {IconButton} from './IconButton';
import {ScreenHeader} from './ScreenHeader';

interface DetailHeaderProps {
  title: string;
  onBack?: () => void;
  topInset: number;
  /** False floats round buttons over the photo; true shows `title` and `tabs`. */
  isSolid: boolean;
  actions: ReactNode;
  tabs?: ReactNode;
  /** Keeps the floating buttons over a photo that is narrower than the page. */
  floatingWidth?: DimensionValue;
}

/** Overlays a page that starts with a full-bleed photo; render it after the scroll view. */
export function DetailHeader({
  title,
  onBack,
  topInset,
  isSolid,
  actions,
  tabs,
  floatingWidth,
}: DetailHeaderProps) {
  const {t} = useTranslation();
  return (
    <View
      style={[styles.overlay, {paddingTop: topInset}, isSolid && styles.solid]}>
      {isSolid ? (
        <>
          <ScreenHeader title={title} onBack={onBack} trailing={actions} />
          {tabs}
        </>
      ) : (
        <View
          style={[
            styles.floatingRow,
            floatingWidth !== undefined && [
              styles.insetRow,
              {width: floatingWidth},
            ],
          ]}>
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
  insetRow: {paddingLeft: spacing.lg, paddingRight: 0, paddingTop: spacing.md},
  backButton: {marginRight: 'auto'},
});
