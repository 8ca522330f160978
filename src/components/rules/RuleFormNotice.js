import { useTranslation } from 'react-i18next';

import { useOpenPaywall } from '../../context/ProGateContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { chooseMinStartDate, findDeferralReason } from '../../domain/rules';
import { describeFirstDay } from '../../locales/describeRule';
import { Banner } from '../Banner';

/** Says what will keep the rule in the form from paying today, if anything. */
export function RuleFormNotice({ ruleId, draft, source, proRequirement }) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { today, rules, earningInputs } = useSnapshot();
  const storedRule = rules.find(({ id }) => id === ruleId);

  if (proRequirement)
    return <Banner tone="info" message={t(`rules.form.needsPro.${proRequirement}`)} />;

  const isOverFreeLimit = storedRule?.pauseReason === 'freeLimit';
  if (isOverFreeLimit || source.needsPro) {
    const message = t(`rules.pausedHint.${isOverFreeLimit ? 'freeLimit' : 'needsPro'}`);
    const actions = [{ label: t('paywall.banner.renew'), onPress: () => openPaywall('rules') }];
    return <Banner title={t('rules.form.paused')} message={message} actions={actions} />;
  }

  if (source.accessError || source.needsApps) {
    const message = t(`rules.form.willPause.${source.accessError ? 'access' : 'needsApps'}`);
    return <Banner tone="info" message={message} />;
  }

  if (!draft || ['off', 'paid'].includes(storedRule?.state)) return null;
  const minStartDate = storedRule ? storedRule.minStartDate : chooseMinStartDate(earningInputs);
  const reason = findDeferralReason({ ...draft, minStartDate }, source, today);
  if (!reason) return null;
  return (
    <Banner tone="info" message={describeFirstDay(`rules.form.deferral.${reason}`, draft, today)} />
  );
}
