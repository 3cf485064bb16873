import { ApplicationQueueScreen } from '../screens/admin/ApplicationQueueScreen';
import { ApplicationReviewScreen } from '../screens/admin/ApplicationReviewScreen';
import { ContractorQueueScreen } from '../screens/admin/ContractorQueueScreen';
import { ContractorReviewScreen } from '../screens/admin/ContractorReviewScreen';
import { DepositCorrectionScreen } from '../screens/admin/DepositCorrectionScreen';
import { DepositQueueScreen } from '../screens/admin/DepositQueueScreen';
import { DepositReviewScreen } from '../screens/admin/DepositReviewScreen';
import { DisbursementsScreen } from '../screens/admin/DisbursementsScreen';
import { DonationListScreen } from '../screens/admin/DonationListScreen';
import { ExportScreen } from '../screens/admin/ExportScreen';
import { InstructionEditorScreen } from '../screens/admin/InstructionEditorScreen';
import { InstructionListScreen } from '../screens/admin/InstructionListScreen';
import { ProgramListScreen } from '../screens/admin/ProgramListScreen';
import { ProgramOversightScreen } from '../screens/admin/ProgramOversightScreen';
import { ProjectEditorScreen } from '../screens/admin/ProjectEditorScreen';
import { ProjectQueueScreen } from '../screens/admin/ProjectQueueScreen';
import { ProjectReviewScreen } from '../screens/admin/ProjectReviewScreen';
import { RecordDisbursementScreen } from '../screens/admin/RecordDisbursementScreen';
import { RejectionScreen } from '../screens/admin/RejectionScreen';
import { ReverseDisbursementScreen } from '../screens/admin/ReverseDisbursementScreen';
import { RosterScreen } from '../screens/admin/RosterScreen';
import { SupportMessageListScreen } from '../screens/admin/SupportMessageListScreen';
import { VolunteerListScreen } from '../screens/admin/VolunteerListScreen';

export const adminScreens = {
  AdminApplication: ApplicationReviewScreen,
  AdminApplications: ApplicationQueueScreen,
  AdminContractor: ContractorReviewScreen,
  AdminContractors: ContractorQueueScreen,
  AdminDeposit: DepositReviewScreen,
  AdminDepositCorrection: DepositCorrectionScreen,
  AdminDeposits: DepositQueueScreen,
  AdminDisbursements: DisbursementsScreen,
  AdminDonations: DonationListScreen,
  AdminExport: ExportScreen,
  AdminInstructionEditor: InstructionEditorScreen,
  AdminInstructions: InstructionListScreen,
  AdminProgram: ProgramOversightScreen,
  AdminPrograms: ProgramListScreen,
  AdminProject: ProjectReviewScreen,
  AdminProjectEditor: ProjectEditorScreen,
  AdminProjects: ProjectQueueScreen,
  AdminRecordDisbursement: RecordDisbursementScreen,
  AdminRejection: RejectionScreen,
  AdminReverseDisbursement: ReverseDisbursementScreen,
  AdminRoster: RosterScreen,
  AdminSupportMessages: SupportMessageListScreen,
  AdminVolunteers: VolunteerListScreen,
};
