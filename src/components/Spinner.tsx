import {useTranslation} from 'react-i18next';
import {ActivityIndicator, type ActivityIndicatorProps} from 'react-native';
import {colors} from '../theme/colors';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  /** Read by screen readers. Defaults to "Loading". */
  label?: string;
}

export function Spinner({label, ...indicatorProps}: SpinnerProps) {
  const {t} = useTranslation();

  // The native ActivityIndicator ignores `aria-label`.
  return (
    <ActivityIndicator
      {...indicatorProps}
      accessible
      accessibilityLabel={label ?? t('common.loading')}
      color={colors.accent}
    />
  );
}
