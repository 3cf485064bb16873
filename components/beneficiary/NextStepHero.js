import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ApplyButton } from './ApplyButton';
import { formatReapplyDate } from './formatReapplyDate';
import { getTradeIcon } from '../../constants/trades';
import { formatDate, joinCaption } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { selectIsUnsynced } from '../../store/outboxSlice';
import { selectIsOnline } from '../../store/syncSlice';
import { canApply, getEligibility } from '../../utils/eligibility';
import { canGraduate, countCompletedMilestones, findNextMilestone } from '../../utils/enrollments';
import { calculatePercent } from '../../utils/money';
import { Button } from '../common/Button';
import { Hero } from '../common/Hero';
import { HeroHeadline } from '../common/HeroHeadline';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

const STAGE_ICONS = {
  notApplied: 'document-text',
  unsynced: 'cloud-upload',
  inReview: 'hourglass',
  rejected: 'calendar',
  mayReapply: 'document-text',
  approved: 'search',
  requested: 'hourglass',
  accepted: 'calendar',
  finished: 'school',
  graduated: 'briefcase',
  independent: 'ribbon',
};

function getStage({ application, enrollment, program }) {
  if (!enrollment) {
    return getEligibility(application);
  }
  return canGraduate(enrollment, program) ? 'finished' : enrollment.status;
}

/** @param {import('./PathStepper').PathProps} props */
export function NextStepHero({ application, enrollment, program }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnsynced = useSelector((state) =>
    selectIsUnsynced(state, (enrollment ?? application)?.id),
  );
  const isOnline = useSelector(selectIsOnline);
  const stage =
    isUnsynced && !isOnline ? 'unsynced' : getStage({ application, enrollment, program });
  if (stage === 'in_training') {
    return <NextMilestoneHero enrollment={enrollment} program={program} />;
  }

  const message =
    stage === 'rejected'
      ? formatReapplyDate(application)
      : t(`beneficiary.stages.${stage}.message`, {
          provider: program?.orgName,
          date: program && formatDate(program.startDate),
        });

  return (
    <Hero>
      <HeroHeadline
        icon={STAGE_ICONS[stage]}
        label={stage === 'independent' ? t('beneficiary.path.complete') : t('programs.nextStep')}
        title={t(`beneficiary.stages.${stage}.title`)}
        message={message}
      />
      {canApply(stage) && <ApplyButton variant="accent" />}
      {stage === 'approved' && (
        <Button
          label={t('programs.browse')}
          icon="school-outline"
          variant="accent"
          onPress={() => navigation.navigate('Programs')}
        />
      )}
    </Hero>
  );
}

function NextMilestoneHero({ enrollment, program }) {
  const { t } = useTranslation();
  const done = countCompletedMilestones(enrollment, program);
  const total = program.milestones.length;
  return (
    <Hero>
      <HeroHeadline
        icon={getTradeIcon(program.trade)}
        label={t('programs.nextStep')}
        title={isolateText(findNextMilestone(enrollment, program).title)}
        message={joinCaption(program.title, program.schedule)}
      />
      <ProgressBar
        label={t('programs.milestoneCompletion')}
        percent={calculatePercent(done, total)}
        color="accent"
        trackColor="heroOverlay"
      />
      <Text variant="title" color="onHero">
        {t('programs.milestonesDone', { done, total })}
      </Text>
    </Hero>
  );
}
