import { createContext, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { useTheme } from '../theme/theme';
import { Deferred } from './Deferred';
import { endTyping } from './endTyping';

type OpenSheet = { key: number; content: ReactNode; dismiss: () => void };

const useOpenSheets = create<OpenSheet[]>(() => []);
let lastKey = 0;

/** Closes the sheet that a component is in, with no answer. */
export const DismissScope = createContext<() => void>(() => undefined);

/**
 * Shows a `Sheet` and resolves when it closes: with what was passed to `close`, or undefined if it was dismissed.
 * The content is rendered once, so it keeps its own state and reads the stores itself.
 */
export function presentSheet<Answer = void>(
  render: (close: (answer?: Answer) => void) => ReactNode,
): Promise<Answer | undefined> {
  endTyping();
  return new Promise((resolve) => {
    const key = ++lastKey;
    const close = (answer?: Answer) => {
      useOpenSheets.setState((sheets) => sheets.filter((sheet) => sheet.key !== key), true);
      resolve(answer);
    };
    useOpenSheets.setState((sheets) => [...sheets, { key, content: render(close), dismiss: () => close() }], true);
  });
}

/** After a crash, so that a sheet which caused it does not come back. */
export const dismissSheets = () => useOpenSheets.getState().forEach(({ dismiss }) => dismiss());

/** Keeps what lies under an overlay from screen readers and from the Tab key. */
export function Covered({ when, children }: { when: boolean; children: ReactNode }) {
  // A browser restyles all that it makes inert, so that follows the overlay's first frame.
  const inert = useDeferredValue(when) && when;
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden={when} {...(inert && { inert: true })}>
      {children}
    </View>
  );
}

/** Draws sheets in the tree and not as native modals, so that the anchor alarm can always come out on top. */
export function SheetStage({ children }: { children: ReactNode }) {
  const sheets = useOpenSheets();
  const scrim = <View aria-busy style={[styles.fill, { backgroundColor: useTheme().colors.scrim }]} />;
  return (
    <View style={styles.fill}>
      <Covered when={sheets.length > 0}>{children}</Covered>
      {sheets.map(({ key, content, dismiss }, index) => (
        <Covered key={key} when={index < sheets.length - 1}>
          <Deferred cover={scrim}>
            <DismissScope value={dismiss}>{content}</DismissScope>
          </Deferred>
        </Covered>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
