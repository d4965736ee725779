import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useContainerWidth} from '../hooks/useContainerWidth';
import {sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Omit it in a detail pane, which has no back button. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({title, onBack, trailing}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const {width: trailingWidth, onLayout} = useContainerWidth();

  return (
    <View style={styles.header}>
      {/* Equal side widths centre the title; this side takes only what the title leaves. */}
      <View
        style={[
          styles.side,
          styles.leadingSide,
          {maxWidth: Math.max(trailingWidth, sizes.touchTarget)},
        ]}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="section"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      <View onLayout={onLayout} style={styles.side}>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: sizes.touchTarget,
  },
  leadingSide: {flexBasis: sizes.touchTarget, flexGrow: 1000},
  title: {flexGrow: 1, flexShrink: 1, textAlign: 'center'},
});
