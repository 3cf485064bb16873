import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { DonationStatusBadge } from './DonationStatusBadge';
import { ProjectSummaryCard } from './ProjectSummaryCard';
import { useProjectSharing } from './useProjectSharing';
import { useDonationPolling } from '../../hooks/useDonationPolling';
import { useRecord } from '../../hooks/useRecord';
import { formatMoney } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { Button, ButtonRow } from '../common/Button';
import { FittedText } from '../common/FittedText';
import { Hero } from '../common/Hero';
import { Notice } from '../common/Notice';
import { StarEmblem } from '../common/StarEmblem';
import { Text } from '../common/Text';
import { Screen } from '../screen/Screen';

const RESULT_APPEARANCES = {
  confirming: { icon: 'hourglass-outline', tone: 'primary' },
  pending: { icon: 'pause', tone: 'warning' },
  paid: { icon: 'heart', tone: 'success' },
  failed: { icon: 'close', tone: 'danger' },
};

/**
 * Follows a card donation until it is paid or has failed.
 *
 * @param {object} props
 * @param {import('../../utils/donation').Donation} props.donation
 * @param {boolean} props.isSubmitted Whether the checkout reached its success page.
 */
export function PaymentResult({ donation, isSubmitted, onResume }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useRecord('projects', donation.projectId);
  const shareProject = useProjectSharing(project);
  const isPending = donation.status === 'pending';
  const result = isPending && isSubmitted ? 'confirming' : donation.status;
  const { icon, tone } = RESULT_APPEARANCES[result];
  const heading = t(`give.card.results.${result}`);

  useDonationPolling(isPending);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(heading);
  }, [heading]);

  const footer = (
    <ButtonRow>
      {result === 'paid' && project && (
        <Button
          label={t('give.share.action')}
          icon="logo-whatsapp"
          variant="secondary"
          onPress={shareProject}
        />
      )}
      <Button
        label={t('common.done')}
        variant={result === 'pending' ? 'secondary' : 'primary'}
        onPress={navigation.goBack}
      />
      {result === 'pending' && <Button label={t('give.card.resume')} onPress={onResume} />}
    </ButtonRow>
  );

  return (
    <Screen title={t('give.donation.title')} footer={footer}>
      <Hero style={styles.hero}>
        <StarEmblem icon={icon} tone={result === 'paid' ? 'accent' : 'surface'} size={128} />
        <Text role="heading" variant="section" color="onHero" isCentered>
          {heading}
        </Text>
        <FittedText variant="balance" color="onHero" isCentered>
          {formatMoney(donation.amountMinor, donation.currency)}
        </FittedText>
        <DonationStatusBadge donation={donation} />
      </Hero>
      <Notice tone={tone} message={t(`give.statusMessages.${result}`)} />
      {project && <ProjectSummaryCard project={project} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl },
});
