import { useTranslation } from 'react-i18next';

import { useOpenPaywall } from '../../context/ProGateContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { describeProRemedy } from '../../locales/describeRule';
import { Banner } from '../Banner';

/** Says why the rule in the form needs Pro or is paused. */
export function RuleFormNotice({ ruleId, source, proRequirement }) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { rules } = useSnapshot();
  const storedRule = rules.find(({ id }) => id === ruleId);

  if (proRequirement)
    return <Banner tone="info" message={t(`rules.form.needsPro.${proRequirement}`)} />;

  const isOverFreeLimit = storedRule?.pauseReason === 'freeLimit';
  if (isOverFreeLimit || source.needsPro) {
    const title = t(`rules.paused.${isOverFreeLimit ? 'freeLimit' : 'needsPro'}`);
    const message = describeProRemedy({ isOverFreeLimit, source });
    const actions = [{ label: t('paywall.banner.renew'), onPress: () => openPaywall('rules') }];
    return <Banner title={title} message={message} actions={actions} />;
  }

  if (source.accessError || source.needsApps) {
    const message = t(`rules.form.willPause.${source.accessError ? 'access' : 'needsApps'}`);
    return <Banner tone="info" message={message} />;
  }
  return null;
}
