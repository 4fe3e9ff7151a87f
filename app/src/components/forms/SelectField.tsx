import { searchFor } from '@storelog/domain/spellings';
import { useContext, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LockedContext } from '../../hooks/LockedContext';
import { useBackStep } from '../../hooks/useBackStep';
import { refuseSecondTap } from '../../services/secondTaps';
import { COLOURS } from '../../theme/colours';
import { RADII } from '../../theme/sizes';
import { FONTS } from '../../theme/type';
import { Field } from './Field';
import { FieldFrame } from './FieldFrame';
import { Icon } from '../primitives/Icon';
import { Txt } from '../primitives/Txt';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** A second line in the list. */
  detail?: string;
  /** More words that a search finds it by. */
  keywords?: string;
}

interface SelectFieldProps<Value> {
  label: string;
  value: Value | null | undefined;
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
  error?: string;
  search?: boolean;
  disabled?: boolean;
}

const ROW_HEIGHT = 56;
const WIDEST = 480;
const MARGIN = 16;

/**
 * The list is placed by the window and not by the field, where it could run off the screen or under the keyboard.
 * One that can be searched keeps to the top half, above the keyboard that it needs.
 */
export function SelectField<Value extends string | number>(props: SelectFieldProps<Value>): ReactElement {
  const { label, value, options, onChange, error, search = false, disabled } = props;
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const locked = useContext(LockedContext);
  // The library writes into the options that it is given.
  const data = useMemo(
    () => options.map((option) => ({ ...option, words: [option.label, option.detail, option.keywords].join(' ') })),
    [options],
  );
  const chosen = data.find((option) => option.value === value);

  const list = useRef<IDropdownRef>(null);
  const [open, setOpen] = useState(false);
  if (open && locked) setOpen(false);
  useBackStep(open ? () => list.current?.close() : null);

  /** The library draws its own pressables, so it does here what a `Tappable` would. */
  function toggled(isOpen: boolean): void {
    refuseSecondTap();
    if (isOpen) Keyboard.dismiss();
    setOpen(isOpen);
  }

  const width = Math.min(WIDEST, window.width - 2 * MARGIN);
  const top = Math.max(insets.top + MARGIN, search ? 0 : (window.height - (data.length + 1) * ROW_HEIGHT) / 2);
  const maxHeight = (search ? window.height * 0.55 : window.height - insets.bottom - MARGIN) - top;

  return (
    <FieldFrame label={label} error={error}>
      <Dropdown
        // A new one starts closed.
        key={String(locked)}
        ref={list}
        accessibilityLabel={chosen ? `${label}, ${chosen.label}` : label}
        data={data}
        disable={disabled}
        labelField="label"
        valueField="value"
        value={chosen ?? null}
        onChange={(option: SelectOption<Value>) => onChange(option.value)}
        onFocus={() => toggled(true)}
        onBlur={() => toggled(false)}
        placeholder="Choose"
        fontFamily={FONTS.regular}
        placeholderStyle={[styles.text, { color: COLOURS.hint }]}
        selectedTextStyle={styles.text}
        containerStyle={[styles.list, { top, left: (window.width - width) / 2, width, maxHeight }]}
        backgroundColor="rgba(0, 0, 0, 0.6)"
        activeColor={COLOURS.selected}
        dropdownPosition="bottom"
        autoScroll={false}
        flatListProps={{
          accessibilityLabel: 'Options',
          ListEmptyComponent: (
            <Txt tone="muted" role="status" className="px-6 pb-6">
              No match. Try another word.
            </Txt>
          ),
          ListHeaderComponent: search ? null : (
            <Txt variant="heading" className="px-6 pb-2 pt-5">
              {label}
            </Txt>
          ),
        }}
        search={search}
        searchField="words"
        searchQuery={(typed, words) => searchFor(typed)(words)}
        // Without a listener the library forgets the search at the next render.
        onChangeText={() => undefined}
        renderInputSearch={(onSearch) => (
          <View className="p-4">
            <Field label="Search" placeholder={label} autoFocus autoCapitalize="none" onChangeText={onSearch} />
          </View>
        )}
        renderRightIcon={() => (
          <View className="px-4">
            <Icon name="expand-more" size={24} tone="muted" />
          </View>
        )}
        renderItem={(option: SelectOption<Value>, selected) => (
          <View className="min-h-14 flex-row items-center gap-4 px-6 py-2">
            <View className="flex-1">
              <Txt>{option.label}</Txt>
              {option.detail ? (
                <Txt variant="small" tone="muted">
                  {option.detail}
                </Txt>
              ) : null}
            </View>
            {selected ? <Icon name="check" size={24} tone="ink" /> : null}
          </View>
        )}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { color: COLOURS.ink, fontSize: 18, lineHeight: 24, padding: 16 },
  list: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: COLOURS.divider,
    backgroundColor: COLOURS.card,
    shadowOpacity: 0,
    elevation: 0,
  },
});
