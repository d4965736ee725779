import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';

interface DisclaimerProps {
  /** Uses the wording for a calculated figure. */
  isEstimate?: boolean;
}

export function Disclaimer({isEstimate = false}: DisclaimerProps) {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" color="textSecondary">
      {t(isEstimate ? 'common.estimateDisclaimer' : 'common.disclaimer')}
    </AppText>
  );
}
