import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerField} from '../../../components/PickerField';
import type {QueryState} from '../../../hooks/QueryState';
import {useErrorMessage} from '../../../hooks/useErrorMessage';

interface RecordPickerFieldProps extends ComponentProps<typeof PickerField> {
  /** Loads the chosen record. */
  query: QueryState<unknown>;
}

/** A picker whose choice must be loaded. After a failed load, a press retries. */
export function RecordPickerField({
  query,
  ...fieldProps
}: RecordPickerFieldProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.data) {
    return <PickerField {...fieldProps} />;
  }
  if (query.isFetching) {
    return <PickerField {...fieldProps} placeholder={t('common.loading')} />;
  }
  if (query.error && query.error.errorCode !== 'NOT_FOUND') {
    return (
      <PickerField
        label={fieldProps.label}
        value={t('common.retry')}
        icon="refresh"
        error={getErrorMessage(query.error)}
        onPress={query.refetch}
      />
    );
  }
  return (
    <PickerField
      {...fieldProps}
      error={query.error ? getErrorMessage(query.error) : fieldProps.error}
    />
  );
}
