import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';

type Powertrain = Pick<Schemas['Variant'], 'fuel' | 'transmission'>;

/** Returns a function that tells variants of one name apart: Petrol · Manual. */
export function useVariantLabel(): (variant: Powertrain) => string {
  const {t} = useTranslation();
  return ({fuel, transmission}) =>
    `${t(`vehicle.fuel.${fuel}`)} · ${t(`vehicle.transmission.${transmission}`)}`;
}
