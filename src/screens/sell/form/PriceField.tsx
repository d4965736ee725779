import {TextField} from '../../../components/TextField';
import {parseInteger} from '../../../domain/parseInteger';
import {useFormat} from '../../../hooks/useFormat';
import {useNumberField} from './useNumberField';

const LAKH = 100_000;

export function PriceField() {
  const {formatShortRupees} = useFormat();
  const field = useNumberField('price');
  const price = parseInteger(field.value) ?? 0;
  return (
    <TextField
      {...field}
      prefix="₹"
      // The amount in lakhs exposes a missing or extra zero.
      hint={price >= LAKH ? formatShortRupees(price) : undefined}
    />
  );
}
