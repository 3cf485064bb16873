import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProviderActions } from './ProviderActions';
import { formatDate } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { HeroHeadline } from '../common/HeroHeadline';
import { Notice } from '../common/Notice';
import { Stepper } from '../common/Stepper';

const ICONS = { none: 'construct', pending: 'hourglass', rejected: 'create' };

/**
 * What a contractor who is not approved does next.
 *
 * @param {{registration?: import('../../api/schema').components['schemas']['Contractor']}} props
 */
export function RegistrationStatus({ registration }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = registration?.status ?? 'none';
  const isPending = status === 'pending';

  const steps = [
    {
      icon: 'business-outline',
      title: t('contractor.registration.steps.register'),
      caption: registration && t('programs.sentOn', { date: formatDate(registration.submittedAt) }),
      state: isPending ? 'done' : 'current',
    },
    {
      icon: 'shield-checkmark-outline',
      title: t('contractor.registration.steps.review'),
      state: isPending ? 'current' : 'upcoming',
    },
    {
      icon: 'school-outline',
      title: t('contractor.registration.steps.publish'),
      state: 'upcoming',
    },
  ];

  return (
    <>
      <Hero>
        <HeroHeadline
          icon={ICONS[status]}
          label={registration ? isolateText(registration.orgName) : t('programs.nextStep')}
          title={t(`contractor.registration.statuses.${status}.title`)}
          message={t(`contractor.registration.statuses.${status}.message`)}
        />
        {isPending ? (
          <ProviderActions />
        ) : (
          <Button
            label={t(`contractor.registration.statuses.${status}.action`)}
            variant="accent"
            onPress={() => navigation.navigate('ContractorRegistration')}
          />
        )}
      </Hero>
      {status === 'rejected' && (
        <Notice
          tone="danger"
          title={t('programs.reviewerNote')}
          message={isolateText(registration.reviewNote)}
        />
      )}
      <Card>
        <Stepper steps={steps} />
      </Card>
    </>
  );
}
