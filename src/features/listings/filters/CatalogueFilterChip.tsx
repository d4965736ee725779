import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {QueryContent} from '../../../components/QueryContent';
import {Sheet} from '../../../components/Sheet';
import {Skeleton} from '../../../components/Skeleton';
import type {QueryState} from '../../../hooks/QueryState';
import {spacing} from '../../../theme/metrics';

interface CatalogueFilterChipProps {
  label: string;
  query: QueryState<Array<{id: string; name: string}>>;
  errorTitle: string;
  selectedId: string | undefined;
  onChange: (id: string | undefined) => void;
  /** Lets the caller start `query` on first use. */
  onOpen: () => void;
}

/** A single-choice filter whose options, brands or models, come from the server. */
export function CatalogueFilterChip({
  label,
  query,
  errorTitle,
  selectedId,
  onChange,
  onOpen,
}: CatalogueFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasDropdownArrow
        label={query.data?.find(({id}) => id === selectedId)?.name ?? label}
        isSelected={selectedId !== undefined}
        onPress={() => {
          setIsOpen(true);
          onOpen();
        }}
        onClear={() => onChange(undefined)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <QueryContent
          query={query}
          skeleton={<Skeleton height={130} />}
          errorTitle={errorTitle}>
          {options => (
            <View role="radiogroup" style={styles.options}>
              {options.map(({id, name}) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={id === selectedId}
                  onPress={() => {
                    setIsOpen(false);
                    onChange(id);
                  }}
                />
              ))}
            </View>
          )}
        </QueryContent>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
