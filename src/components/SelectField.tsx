import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useDeepLinkListener} from '../hooks/useDeepLinkListener';
import {colors} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {fieldStyles} from './fieldStyles';
import {FormField, type FormFieldProps} from './FormField';
import {Icon} from './Icon';
import type {Option, OptionValue} from './Option';
import {SearchField} from './SearchField';

interface SelectFieldProps<Value extends OptionValue> extends FormFieldProps {
  options: readonly Option<Value>[];
  /** Listed last, and also during a search that it does not match. */
  fallbackOption?: Option<Value>;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  isSearchable?: boolean;
  isDisabled?: boolean;
}

export function SelectField<Value extends OptionValue>({
  options,
  fallbackOption,
  value,
  onChange,
  placeholder,
  isSearchable = false,
  isDisabled = false,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [isOpen, setIsOpen] = useState(false);
  const dropdownRef = useRef<IDropdownRef>(null);
  const frame = useSafeAreaFrame();
  // Dropdown mutates its items, so it receives copies.
  const items = useMemo(
    () => options.concat(fallbackOption ?? []).map(option => ({...option})),
    [options, fallbackOption],
  );
  const selectedItem = items.find(item => item.value === value);
  const {label, error} = fieldProps;

  // Dropdown measures its anchor again only on its own layout event, and a window
  // resize can move the anchor without one. `open` measures it. Unlike the
  // window's dimensions, the frame changes only after the new layout.
  useEffect(() => {
    if (isOpen) {
      dropdownRef.current?.open();
    }
  }, [isOpen, frame.width, frame.height]);

  useDeepLinkListener(() => dropdownRef.current?.close());

  return (
    <FormField {...fieldProps}>
      <Dropdown
        ref={dropdownRef}
        accessibilityLabel={
          selectedItem ? `${label}, ${selectedItem.label}` : label
        }
        data={items}
        labelField="label"
        valueField="value"
        value={selectedItem}
        onChange={(item: Option<Value>) => onChange(item.value)}
        onFocus={() => setIsOpen(true)}
        onBlur={() => setIsOpen(false)}
        placeholder={placeholder ?? t('common.select')}
        disable={isDisabled}
        mode={isSearchable ? 'modal' : 'auto'}
        autoScroll={false}
        inverted={false}
        search={isSearchable}
        searchQuery={(text, itemLabel) =>
          itemLabel === fallbackOption?.label ||
          normalizeLabel(itemLabel).includes(normalizeLabel(text))
        }
        onChangeText={setQuery}
        renderInputSearch={onSearch => (
          <SearchField
            value={query}
            onChangeText={onSearch}
            placeholder={t('common.search')}
            style={styles.search}
          />
        )}
        renderRightIcon={() => (
          <View style={styles.arrow}>
            <Icon name="expand-more" size={20} />
          </View>
        )}
        renderItem={(item: Option<Value>, isSelected) => (
          <View style={styles.item}>
            <AppText color={isSelected ? 'accent' : 'textPrimary'}>
              {item.label}
            </AppText>
          </View>
        )}
        flatListProps={{
          ListEmptyComponent: (
            <View style={styles.item}>
              <AppText color="textSecondary">{t('common.noMatches')}</AppText>
            </View>
          ),
        }}
        activeColor={colors.surfaceRaised}
        backgroundColor={colors.backdrop}
        selectedTextProps={{numberOfLines: 1}}
        style={[
          fieldStyles.box,
          Boolean(error) && fieldStyles.invalid,
          isDisabled && fieldStyles.disabled,
        ]}
        selectedTextStyle={[fieldStyles.text, styles.text]}
        placeholderStyle={[
          fieldStyles.text,
          fieldStyles.placeholder,
          styles.text,
        ]}
        containerStyle={[styles.menu, isSearchable && styles.searchableMenu]}
      />
    </FormField>
  );
}

/** Lets `xuv 700` find `XUV700`. */
function normalizeLabel(text: string): string {
  return text.toLowerCase().replace(/[\s-]/g, '');
}

const styles = StyleSheet.create({
  text: {paddingLeft: spacing.md, paddingVertical: 13},
  arrow: {paddingRight: spacing.sm},
  menu: {
    // Dropdown adds Android's status bar height, which edge-to-edge coordinates already include.
    transform: [{translateY: -(StatusBar.currentHeight ?? 0)}],
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
  },
  searchableMenu: {width: 320, height: 400},
  search: {margin: spacing.sm},
  item: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
