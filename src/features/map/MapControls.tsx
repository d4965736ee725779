import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

interface MapControlsProps {
  bottomInset: number;
  canZoomIn: boolean;
  canZoomOut: boolean;
  onZoom(scale: number): void;
  onLocatePress(): void;
  /** Set when the tiles could not be read. */
  onRetry?(): void;
}

export function MapControls({
  bottomInset,
  canZoomIn,
  canZoomOut,
  onZoom,
  onLocatePress,
  onRetry,
}: MapControlsProps) {
  const {t} = useTranslation();
  return (
    <View style={[styles.controls, {bottom: bottomInset + spacing.sm}]}>
      <View style={styles.notes}>
        {onRetry && (
          <Button
            label={t('map.loadFailed')}
            variant="secondary"
            size="small"
            onPress={onRetry}
          />
        )}
        <AppText
          color="textSecondary"
          allowFontScaling={false}
          style={styles.attribution}>
          {t('map.attribution')}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <View style={styles.zoomButtons}>
          <IconButton
            icon="add"
            label={t('map.zoomIn')}
            isDisabled={!canZoomIn}
            onPress={() => onZoom(2)}
          />
          <IconButton
            icon="remove"
            label={t('map.zoomOut')}
            isDisabled={!canZoomOut}
            onPress={() => onZoom(0.5)}
          />
        </View>
        <IconButton
          icon="my-location"
          label={t('map.locate')}
          variant="light"
          onPress={onLocatePress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  notes: {flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm},
  attribution: {
    fontSize: 9,
    lineHeight: 14,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.overlay,
  },
  buttons: {gap: spacing.sm},
  zoomButtons: {
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
