import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/SelectField';
import {TextField} from '../../../components/TextField';
import {TextLink} from '../../../components/TextLink';
import type {CatalogueChoice} from '../../../domain/listingForm/ListingFormValues';
import type {QueryState} from '../../../hooks/QueryState';
import type {ListingField} from './useListingField';

const UNLISTED_VALUE = 'unlisted';
const MIN_SEARCHABLE_COUNT = 8;

interface CatalogueFieldProps {
  field: ListingField<CatalogueChoice | null>;
  /** Called only when another option is chosen. */
  onSelect: (choice: CatalogueChoice | null) => void;
  query: QueryState<unknown>;
  entries: {id: string; name: string}[] | undefined;
  isDisabled?: boolean;
  /** Takes the name of an unlisted entry. Without it, the field is optional. */
  nameInput?: Omit<ComponentProps<typeof TextField>, 'value'>;
}

/** A brand, model or variant dropdown, which stays usable when its entries fail to load. */
export function CatalogueField({
  field: {label, value: choice, error, onChange, onBlur},
  onSelect,
  query,
  entries,
  isDisabled = false,
  nameInput,
}: CatalogueFieldProps) {
  const {t} = useTranslation();
  const chosenEntries = choice?.id ? [{id: choice.id, name: choice.name}] : [];
  const availableEntries = entries ?? chosenEntries;
  const selectedValue = choice && (choice.id ?? UNLISTED_VALUE);
  const isNameTyped = selectedValue === UNLISTED_VALUE;
  const isLoading = !entries && query.isFetching;
  const isRetryOffered =
    !entries && !isLoading && !isNameTyped && query.error !== undefined;
  const idlePlaceholder = nameInput ? 'common.select' : 'sell.optional';

  function selectValue(value: string): void {
    if (value === selectedValue) {
      return;
    }
    const entry = availableEntries.find(({id}) => id === value);
    if (entry) {
      onSelect({id: entry.id, name: entry.name});
    } else {
      onSelect(nameInput ? {id: null, name: ''} : null);
    }
  }

  return (
    <>
      <SelectField
        label={label}
        error={isNameTyped ? undefined : error}
        hint={isRetryOffered ? t('sell.listFailed') : undefined}
        options={availableEntries.map(({id, name}) => ({
          value: id,
          label: name,
        }))}
        fallbackOption={{
          value: UNLISTED_VALUE,
          label: t(nameInput ? 'sell.other' : 'sell.notSure'),
        }}
        value={selectedValue}
        onChange={selectValue}
        placeholder={t(isLoading ? 'common.loading' : idlePlaceholder)}
        isSearchable={availableEntries.length >= MIN_SEARCHABLE_COUNT}
        isDisabled={isDisabled}
      />
      {isRetryOffered && (
        <TextLink
          icon="refresh"
          label={t('common.retry')}
          accessibilityLabel={`${t('common.retry')}, ${label}`}
          onPress={query.refetch}
        />
      )}
      {nameInput && choice && isNameTyped && (
        <TextField
          {...nameInput}
          value={choice.name}
          error={error}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={name => onChange({id: null, name})}
          onBlur={onBlur}
        />
      )}
    </>
  );
}
