import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { fold, searchFor } from '../../shared/text';
import { EmptyState } from '../feedback/EmptyState';
import { NoResults } from '../feedback/NoResults';
import { SearchField } from '../fields/SearchField';
import { Icon } from '../graphics/Icon';
import { Column } from '../layout/Column';
import { Hairline } from '../lists/Hairline';
import { ListRow } from '../lists/ListRow';
import { MenuRow } from '../lists/MenuRow';
import { Rows } from '../lists/Rows';
import type { ChipProps } from '../surfaces/Chip';
import { Sheet } from './Sheet';

const MOST_WITHOUT_SEARCH = 12;

const NONE_YET = (
  <EmptyState
    icon={ListPlus}
    title="None to choose from yet"
    hint="Add one, and it will be here next time."
  />
);

export interface PickerOption<Value> {
  value: Value;
  label: string;
  /** Under the label, and searched with it. */
  detail?: string;
  leading?: ReactNode;
  chip?: ChipProps | null;
}

export interface Picking<Value> {
  options: readonly PickerOption<Value>[];
  value?: Value | '' | null;
  onChange: (value: Value) => void;
  /** A first row that makes a new one, given whatever was searched for. */
  create?: { label: string; onPress: (query: string) => void };
}

interface PickerSheetProps<Value> extends Picking<Value> {
  title: string;
  onClose: () => void;
}

function OptionRow<Value>({
  option,
  value,
  onChange,
}: Pick<Picking<Value>, 'value' | 'onChange'> & { option: PickerOption<Value> }): ReactElement {
  const chosen = option.value === value;
  return (
    <ListRow
      title={option.label}
      titleColour={chosen ? 'brand' : 'ink'}
      spokenLabel={chosen ? `${option.label}, chosen` : undefined}
      subtitle={option.detail}
      leading={option.leading}
      chip={option.chip}
      trailing={chosen && <Icon icon={Check} colour="brand" />}
      onPress={() => onChange(option.value)}
    />
  );
}

function SearchableOptions<Value extends string>({
  options,
  create,
  ...choice
}: Picking<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const searchable = useMemo(
    () => options.map(option => ({ option, text: fold(`${option.label} ${option.detail ?? ''}`) })),
    [options],
  );
  const matches = searchFor(query);
  const found = searchable.filter(({ text }) => matches(text));
  const name = query.trim();
  // Once a name is typed, the row that creates it says enough.
  const hint = name ? null : NONE_YET;

  return (
    <>
      <Column className="py-1">
        <SearchField label="Search" value={query} onChange={setQuery} />
        {create && (
          <MenuRow
            icon={Plus}
            title={name ? `${create.label} “${name}”` : create.label}
            titleColour="brand"
            chevron={false}
            onPress={() => create.onPress(name)}
          />
        )}
      </Column>
      <BottomSheetFlatList
        data={found}
        // By place, so that a keystroke refills the rows and does not replace them.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => (
          <Column>
            {(index > 0 || create) && <Hairline />}
            <OptionRow option={item.option} {...choice} />
          </Column>
        )}
        ListEmptyComponent={create ? hint : <NoResults query={name} onClear={() => setQuery('')} />}
        initialNumToRender={14}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/** Picks one of a list, and closes itself. A long list, or one that can be added to, has a search. */
export function PickerSheet<Value extends string>({
  title,
  options,
  value,
  create,
  onChange,
  onClose,
}: PickerSheetProps<Value>): ReactElement {
  const searchable = create !== undefined || options.length > MOST_WITHOUT_SEARCH;
  const closing =
    <Choice,>(act: (choice: Choice) => void) =>
    (choice: Choice) => {
      onClose();
      act(choice);
    };
  const choice = { value, onChange: closing(onChange) };

  return (
    <Sheet title={title} onClose={onClose} full={searchable}>
      {searchable ? (
        <SearchableOptions
          options={options}
          create={create && { ...create, onPress: closing(create.onPress) }}
          {...choice}
        />
      ) : (
        <Rows>
          {options.map(option => (
            <OptionRow key={option.value} option={option} {...choice} />
          ))}
        </Rows>
      )}
    </Sheet>
  );
}
