import { Text } from '@vireo/design';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { boardLayout } from '../board';
import { Button, Picture, TouchShield, useLayout, type Grid } from '../controls';
import { Page } from '../forms';
import { useHost } from '../host';
import { pinOf, useNewPin } from '../pin';
import { GridPicker, LanguagePicker, VoicePicker } from '../preferences';
import { settingsOf } from '../settings';
import type { ScreenProps } from './routeParams';

const STEPS = ['language', 'voice', 'grid', 'pin'] as const;

export default function FirstRunScreen({ navigation }: ScreenProps<'FirstRun'>): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const layout = useLayout();
  const newPin = useNewPin();
  const [index, setIndex] = useState(0);
  const [presses, setPresses] = useState(0);
  const [grid, setGrid] = useState<Grid>({ rows: 4, cols: layout.device === 'tablet' ? 5 : 4 });
  const step = STEPS[index] ?? 'pin';

  async function next(): Promise<void> {
    setPresses(presses + 1);
    if (step !== 'pin') return setIndex(index + 1);
    const pin = newPin.untouched ? null : await newPin.submit();
    if (pin === undefined) return;
    await pinOf(host).set(pin);
    const settings = settingsOf(host);
    // Once stored, the theme stops following the device, so the tiles look the same at night.
    const { theme } = settings.state.getState();
    await settings.update({ gridRows: grid.rows, gridCols: grid.cols, theme, firstRunDone: true });
    navigation.reset({ routes: [{ name: 'Board' }] });
  }

  const footer = (
    <>
      <Text variant="caption" style={styles.progress}>
        {t('firstRun.step', { step: index + 1, steps: STEPS.length })}
      </Text>
      <Button
        grows
        testID="next"
        tone="primary"
        label={t(step === 'pin' && newPin.untouched ? 'firstRun.skip' : 'common.next')}
        onSelect={next}
      />
      <TouchShield after={presses} />
    </>
  );

  return (
    <Page
      title={t(`firstRun.titles.${step}`)}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      footer={footer}
    >
      {step === 'language' && (
        <View style={styles.mark}>
          <Picture id="vireo" size={Math.min(160, layout.height / 4)} />
        </View>
      )}
      {step === 'pin' ? newPin.view : <Text>{t(`firstRun.advice.${step}`)}</Text>}
      {step === 'language' && <LanguagePicker />}
      {step === 'voice' && <VoicePicker />}
      {step === 'grid' && (
        <GridPicker grid={grid} area={boardLayout(layout, grid).gridArea} onChange={setGrid} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ progress: { flexGrow: 1 }, mark: { alignItems: 'center' } });
