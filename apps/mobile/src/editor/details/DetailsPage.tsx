import { zodResolver } from '@hookform/resolvers/zod';
import { space } from '@vireo/design';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';
import { MAX_LABEL_LENGTH, MAX_SPOKEN_LENGTH } from '../../catalog';
import { dialogsOf, useLayout, type Size } from '../../controls';
import { Callout, FormPage, Section, SwitchRow, textRule, type FormAction } from '../../forms';
import { useService } from '../../host';
import { tidy } from '../../i18n';
import { PictureField } from '../../picture-choice';
import { applyEditOf, type Edit, type TileValues } from '../edits';
import { ColourField } from './ColourField';
import { Preview } from './Preview';

interface Reset {
  builtInName: string;
  edit: Edit;
}

interface Props {
  title: string;
  defaultValues: TileValues;
  sizeOnBoard?: Size;
  /** Stands in place of the switch, for something that cannot be hidden. */
  whyAlwaysShown?: string;
  /** Offered for something built in that has been edited. */
  reset?: Reset;
  removal?: FormAction;
  onSave(values: TileValues): Promise<boolean>;
  /** The text fields. */
  children(control: Control<TileValues>): ReactNode;
}

/** The form that tiles and categories share. */
export function DetailsPage({ title, defaultValues, reset, removal, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { ask } = useService(dialogsOf);
  const apply = useService(applyEditOf);
  const sideBySide = useLayout().device !== 'phone';
  const form = useForm<TileValues>({
    defaultValues,
    resolver: zodResolver(
      z.object({
        label: textRule(t, { max: MAX_LABEL_LENGTH }),
        spokenText: textRule(t, { max: MAX_SPOKEN_LENGTH, optional: true }),
        pictureId: z.nullable(z.string()),
        colour: z.string(),
        hidden: z.boolean(),
      })
    ),
  });
  const { control } = form;
  const [typed, spokenText, pictureId] = useWatch({
    control,
    name: ['label', 'spokenText', 'pictureId'],
  });
  const colour = useController({ control, name: 'colour' }).field;
  const hidden = useController({ control, name: 'hidden' }).field;
  const label = [...tidy(typed)].slice(0, MAX_LABEL_LENGTH).join('');

  const resetting = ({ builtInName, edit }: Reset): FormAction => ({
    icon: RotateCcw,
    label: t('editor.reset'),
    async run() {
      const answer = await ask({
        title: t('editor.resetQuestion', { name: builtInName }),
        body: t('editor.resetAdvice'),
        choices: [{ id: 'reset', label: t('editor.reset'), tone: 'danger' }],
      });
      return answer === null ? null : apply(edit);
    },
  });

  return (
    <FormPage
      title={title}
      form={form}
      onSave={props.onSave}
      actions={[reset && resetting(reset), removal]}
    >
      <View style={[styles.group, sideBySide && styles.sideBySide]}>
        <Preview
          {...{ label, spokenText, pictureId }}
          colour={colour.value}
          size={props.sizeOnBoard}
        />
        <View style={[styles.group, sideBySide && styles.fill]}>{props.children(control)}</View>
      </View>
      <PictureField control={control} name="pictureId" searchHint={label} followsHint withCamera />
      <ColourField value={colour.value} onChange={colour.onChange} />
      {props.whyAlwaysShown ? (
        <Callout>{props.whyAlwaysShown}</Callout>
      ) : (
        <Section>
          <SwitchRow
            label={t('editor.shown')}
            value={!hidden.value}
            onChange={shown => hidden.onChange(!shown)}
          />
        </Section>
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
