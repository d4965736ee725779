import {useEffect, useState} from 'react';
import {useServices} from '../../hooks/useServices';
import {readFontFaceRules} from './readFontFaceRules';

/** Undefined during the read. Empty if it fails, which leaves the system font. */
export function useFontFaceRules(): string | undefined {
  const {bundledAssets} = useServices().device;
  const [rules, setRules] = useState<string>();

  useEffect(() => {
    readFontFaceRules(bundledAssets).then(setRules, () => setRules(''));
  }, [bundledAssets]);

  return rules;
}
