import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OwnProgramCard } from './OwnProgramCard';
import { ProviderHero } from './ProviderHero';
import { RegistrationStatus } from './RegistrationStatus';
import { WaitingRequests } from './WaitingRequests';
import { selectOwnPrograms, selectRegistration } from '../../store/selectors/contractor';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';

/** The screen behind "See all" lists the rest. */
const MAX_PROGRAM_COUNT = 5;

export function ContractorHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const registration = useSelector(selectRegistration);
  const programs = useSelector(selectOwnPrograms);
  const isApproved = registration?.status === 'approved';

  return (
    <>
      {isApproved ? (
        <ProviderHero registration={registration} programs={programs} />
      ) : (
        <RegistrationStatus registration={registration} />
      )}
      <WaitingRequests />

      {programs.length > 0 && (
        <SectionHeader
          title={t('programs.yourPrograms')}
          actionLabel={t('common.seeAll')}
          onAction={() => navigation.navigate('OwnPrograms')}
        />
      )}
      {programs.slice(0, MAX_PROGRAM_COUNT).map((program) => (
        <OwnProgramCard key={program.id} program={program} />
      ))}
      {isApproved && programs.length === 0 && (
        <Card>
          <EmptyState
            icon="school-outline"
            title={t('contractor.home.emptyTitle')}
            message={t('contractor.home.emptyMessage')}
            actionLabel={t('contractor.home.createFirstProgram')}
            onAction={() => navigation.navigate('ProgramEditor')}
          />
        </Card>
      )}
    </>
  );
}
