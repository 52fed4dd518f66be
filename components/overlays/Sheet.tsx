import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useProvided } from '../../contexts/useProvided';
import { SheetStackContext, type SheetProps } from './sheetContexts';
import { SheetPanel } from './SheetPanel';

function HostedSheet(props: SheetProps): null {
  const id = useId();
  const { show, hide } = useProvided(SheetStackContext, 'SheetStackContext');
  const navigation = useContext(NavigationContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      hide(id);
    };
  }, [hide, id]);

  useLayoutEffect(() => {
    show(
      id,
      <NavigationContext value={navigation}>
        <SheetPanel {...props} />
      </NavigationContext>,
    );
  }, [id, navigation, props, show]);

  return null;
}

/**
 * A bottom sheet that is open for as long as it is rendered, and slides away once it is not. It
 * steps aside while another screen covers its own.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <HostedSheet {...props} /> : null;
}
