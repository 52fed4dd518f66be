import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetPlaceContext, SheetStackContext, SLIDE_MS, type SheetStack } from './sheetContexts';
import { ToastOutlet } from './ToastOutlet';

interface Layer {
  id: string;
  sheet: ReactNode;
  leaving: boolean;
}

/**
 * Draws open sheets over the app, newest on top. The library's own portal passes on new props a
 * frame late, which drops letters typed into a field whose state lives outside its sheet.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);

  const stack = useMemo<SheetStack>(
    () => ({
      show(id, sheet) {
        const shown = { id, sheet, leaving: false };
        setLayers(all =>
          all.some(layer => layer.id === id)
            ? all.map(layer => (layer.id === id ? shown : layer))
            : [...all, shown],
        );
      },
      hide(id) {
        setLayers(all => all.map(layer => (layer.id === id ? { ...layer, leaving: true } : layer)));
        setTimeout(
          () => setLayers(all => all.filter(layer => layer.id !== id || !layer.leaving)),
          SLIDE_MS,
        );
      },
    }),
    [],
  );

  const top = layers.findLast(layer => !layer.leaving);
  return (
    <SheetStackContext value={stack}>
      <View aria-hidden={top !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {layers.map(layer => {
        const place = layer === top ? 'top' : 'covered';
        return (
          <View
            key={layer.id}
            aria-hidden={layer !== top}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            <SheetPlaceContext value={layer.leaving ? 'leaving' : place}>
              {layer.sheet}
            </SheetPlaceContext>
            {/* Takes the second tap of a double tap, which would save twice. */}
            {layer.leaving && <View collapsable={false} className="absolute inset-0" />}
          </View>
        );
      })}
      <ToastOutlet atTop={layers.length > 0} />
    </SheetStackContext>
  );
}
