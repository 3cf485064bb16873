import { ApplicationScreen } from '../screens/beneficiary/ApplicationScreen';
import { OwnApplicationScreen } from '../screens/beneficiary/OwnApplicationScreen';
import { ClassMilestoneScreen } from '../screens/contractor/ClassMilestoneScreen';
import { ContractorRegistrationScreen } from '../screens/contractor/ContractorRegistrationScreen';
import { EnrollmentsScreen } from '../screens/contractor/EnrollmentsScreen';
import { ManageProgramScreen } from '../screens/contractor/ManageProgramScreen';
import { OwnProgramsScreen } from '../screens/contractor/OwnProgramsScreen';
import { ProgramEditorScreen } from '../screens/contractor/ProgramEditorScreen';
import { ReceivedDisbursementsScreen } from '../screens/contractor/ReceivedDisbursementsScreen';
import { ProgramDetailScreen } from '../screens/programs/ProgramDetailScreen';

export const trainingScreens = {
  Application: ApplicationScreen,
  ClassMilestone: ClassMilestoneScreen,
  ContractorRegistration: ContractorRegistrationScreen,
  Enrollments: EnrollmentsScreen,
  ManageProgram: ManageProgramScreen,
  OwnApplication: OwnApplicationScreen,
  OwnPrograms: OwnProgramsScreen,
  ProgramDetail: ProgramDetailScreen,
  ProgramEditor: ProgramEditorScreen,
  ReceivedDisbursements: ReceivedDisbursementsScreen,
};
