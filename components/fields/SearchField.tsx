import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { LIMITS } from '../../shared/limits';
import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'onChange'>,
): ReactElement {
  return (
    <TextField
      hideLabel
      kind="search"
      icon={Search}
      placeholder={props.label}
      maxLength={LIMITS.nameLength}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="quiet"
            onPress={() => props.onChange('')}
            className="-mr-3"
          />
        )
      }
      {...props}
    />
  );
}
