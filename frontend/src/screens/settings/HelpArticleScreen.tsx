import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { TitleHeader } from '../../components/TitleHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { HELP_ARTICLES } from './helpArticles';

export function HelpArticleScreen({ route }: StackScreenProps<'HelpArticle'>): ReactElement {
  const { name, title, introduction, sections } = HELP_ARTICLES[route.params.topic];
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <TitleHeader overline={name} title={title} subtitle={introduction} style={styles.header} />
        {sections.map((section) => (
          <Card key={section.title} style={styles.section}>
            <View style={styles.titleRow}>
              <Icon name={section.icon} color="primary" />
              <AppText variant="name" role="heading" style={styles.title}>
                {section.title}
              </AppText>
            </View>
            <AppText>{section.body}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  header: { marginBottom: spacing.sm },
  section: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
