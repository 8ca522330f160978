import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { Footnote } from '../components/Footnote';
import { IconButton } from '../components/IconButton';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { RuleCard } from '../components/rules/RuleCard';
import { StarterRules } from '../components/rules/StarterRules';
import { useDeleteRule } from '../components/rules/useDeleteRule';
import { useSnapshot } from '../context/SnapshotContext';
import { useStrictModeGate } from '../context/useStrictModeGate';
import { layout } from '../styles/theme';

export function RulesPage({ navigation }) {
  const { t } = useTranslation();
  const { rules, isPro, today } = useSnapshot();
  const { requestDeletion, dialog } = useDeleteRule();
  const runUnlessHeld = useStrictModeGate();
  const openForm = (params) => navigation.navigate('RuleForm', params);
  const addRule = (template) => runUnlessHeld('ruleAdded', () => openForm({ template }));

  const title = (
    <PageTitle isTab title={t('rules.title')}>
      <IconButton
        icon="add"
        label={t('rules.add')}
        fill="button"
        color="buttonLabel"
        onPress={() => addRule()}
      />
    </PageTitle>
  );

  if (rules.length === 0) {
    return (
      <Page isTab>
        {title}
        <EmptyState
          illustration="rules"
          title={t('rules.emptyTitle')}
          message={t('rules.emptyMessage')}
        />
        <StarterRules onChoose={addRule} />
      </Page>
    );
  }

  return (
    <Page isTab isScrollable={false}>
      <FlatList
        data={rules}
        keyExtractor={(rule) => rule.id}
        initialNumToRender={6}
        contentContainerStyle={styles.list}
        ListHeaderComponent={title}
        ListFooterComponent={<Footnote>{t(isPro ? 'rules.hint' : 'rules.freeHint')}</Footnote>}
        renderItem={({ item: rule }) => (
          <RuleCard
            rule={rule}
            today={today}
            onEdit={() => openForm({ ruleId: rule.id })}
            onDelete={() => requestDeletion(rule)}
          />
        )}
      />
      {dialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingHorizontal: layout.pageMargin, paddingBottom: layout.pageMargin },
});
