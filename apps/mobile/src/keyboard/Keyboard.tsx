import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover, Stage, useLayout, type Size } from '../controls';
import { useHost, useServiceState } from '../host';
import { MessageBar, ToolsPanel } from '../message';
import { useLanguage } from '../settings';
import { suggestionsOf } from '../suggestions';
import { ChipRow } from './ChipRow';
import { writingOf } from './editing';
import { keyboardLayout, lettersFor } from './keyboardLayout';
import { Keys } from './Keys';
import { keyboardFor } from './languages';
import { MessageField } from './MessageField';
import { MoreWords } from './MoreWords';
import { keyboardSettingsOf } from './settings';
import { SystemKeysBar } from './SystemKeysBar';
import { typingOf } from './typing';
import { useFieldFocus } from './useFieldFocus';

const PANELS = { tools: ToolsPanel, words: MoreWords };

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
  const language = useLanguage();
  const { code } = language;
  const { keyOrder, usesSystemKeys } = useServiceState(keyboardSettingsOf, state => state);
  const [panel, showPanel] = useState<keyof typeof PANELS | null>(null);
  const Panel = panel && PANELS[panel];
  // The system's keyboard would hide whatever stands in place of the keys.
  const systemKeysOpen = usesSystemKeys && !panel && !renderOverKeys;
  const { field, handlers } = useFieldFocus(systemKeysOpen);

  const { fieldHeight, chips, keys } = keyboardLayout(layout);
  const panelSize = { width: keys.width, height: chips.height + layout.gap + keys.height };
  const letters = useMemo(
    () => lettersFor(keyboardFor(code), keyOrder, layout),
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
          toolsOpen={panel === 'tools'}
          onTools={() => showPanel(panel === 'tools' ? null : 'tools')}
        />
        <Cover
          by={Panel && <Panel {...panelSize} onClose={() => showPanel(null)} />}
          onBack={() => showPanel(null)}
        >
          <View style={[styles.fill, { gap: layout.gap }]}>
            <ChipRow
              {...chips}
              letters={letters.rows}
              onMore={writingOf(language).reading && (() => showPanel('words'))}
              renderEnd={renderAfterChips}
            />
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
