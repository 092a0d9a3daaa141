import { FlashList } from '@shopify/flash-list';
import { space, Text } from '@vireo/design';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface Paragraph {
  text: string;
  isTitle: boolean;
}

async function readParagraphs(): Promise<Paragraph[]> {
  const { default: licences } = await import('../../generated/licences.json');
  return Object.entries<string>(licences).flatMap(([name, licence]) => {
    // A table has an entry on each line. Prose is wrapped for a terminal, and must wrap afresh.
    const paragraphs = licence.trim().split(licence.includes('\t') ? '\n' : /\n\s*\n/);
    return [name, ...paragraphs].map((text, index) => ({
      text: text.replace(/\s+/g, ' ').trim(),
      isTitle: index === 0,
    }));
  });
}

let paragraphs: Promise<Paragraph[]> | undefined;

export function Licences(): ReactNode {
  const { t } = useTranslation();
  return (
    <View lang="en" style={styles.fill}>
      <FlashList
        role="region"
        aria-label={t('credits.licences')}
        tabIndex={0}
        data={use((paragraphs ??= readParagraphs()))}
        renderItem={({ item: { text, isTitle } }) => (
          <Text variant={isTitle ? 'heading' : 'caption'} style={styles.paragraph}>
            {text}
          </Text>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, paragraph: { paddingBottom: space.md } });
