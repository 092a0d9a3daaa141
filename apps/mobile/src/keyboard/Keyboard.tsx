import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover, Stage, useLayout, type Size } from '../controls';
import { useHost, useServiceState } from '../host';
import { MessageBar, ToolsPanel } from '../message';
import { useLanguage } from '../settings';
import { suggestionsOf } from '../suggestions';
import { ChipRow } from './ChipRow';
import { keyboardLayout, letterRows } from './keyboardLayout';
import { Keys } from './Keys';
import { keyboardFor } from './languages';
import { MessageField } from './MessageField';
import { keyboardSettingsOf } from './settings';
import { SystemKeysBar } from './SystemKeysBar';
import { typingOf } from './typing';
import { useFieldFocus } from './useFieldFocus';

interface Props {
  /** A button to end the row of chips. */
  renderAfterChips?(size: Size): ReactNode;
  /** While it is given, this stands in place of the keys. */
  renderOverKeys?(size: Size): ReactNode;
}

/** The message, the chips and the keys. */
export function Keyboard({ renderAfterChips, renderOverKeys }: Props): ReactNode {
  const host = useHost();
  const layout = useLayout();
  const { code } = useLanguage();
  const { keyOrder, usesSystemKeys } = useServiceState(keyboardSettingsOf, state => state);
  const [toolsOpen, showTools] = useState(false);
  // The system's keyboard would hide whatever stands in place of the keys.
  const systemKeysOpen = usesSystemKeys && !toolsOpen && !renderOverKeys;
  const { field, handlers } = useFieldFocus(systemKeysOpen);

  const { fieldHeight, chips, keys } = keyboardLayout(layout);
  const tools = { width: keys.width, height: chips.height + layout.gap + keys.height };
  const letters = useMemo(
    () => letterRows(keyboardFor(code), keyOrder, layout),
    [code, keyOrder, layout]
  );

  useEffect(() => {
    void suggestionsOf(host).load();
    return typingOf(host).reset;
  }, [host]);

  return (
    <View style={styles.fill} {...handlers}>
      <Stage>
        <MessageBar
          fieldHeight={fieldHeight}
          renderField={size => (
            <MessageField {...size} field={field} usesSystemKeys={systemKeysOpen} />
          )}
          onBackspace={typingOf(host).backspace}
          toolsOpen={toolsOpen}
          onTools={() => showTools(!toolsOpen)}
        />
        <Cover by={toolsOpen && <ToolsPanel {...tools} onClose={() => showTools(false)} />}>
          <View style={[styles.fill, { gap: layout.gap }]}>
            <ChipRow {...chips} letters={letters} renderEnd={renderAfterChips} />
            <Cover by={renderOverKeys?.(keys)}>
              {usesSystemKeys ? <SystemKeysBar {...chips} /> : <Keys {...keys} letters={letters} />}
            </Cover>
          </View>
        </Cover>
      </Stage>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
