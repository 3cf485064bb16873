import { AddBankAccountScreen } from '../screens/member/AddBankAccountScreen';
import { AllocateScreen } from '../screens/member/AllocateScreen';
import { AllocationAmountScreen } from '../screens/member/AllocationAmountScreen';
import { AllocationDetailScreen } from '../screens/member/AllocationDetailScreen';
import { BankAccountsScreen } from '../screens/member/BankAccountsScreen';
import { DepositDetailScreen } from '../screens/member/DepositDetailScreen';
import { ImpactScreen } from '../screens/member/ImpactScreen';
import { RecordDepositScreen } from '../screens/member/RecordDepositScreen';

export const memberScreens = {
  AddBankAccount: AddBankAccountScreen,
  Allocate: AllocateScreen,
  AllocationAmount: AllocationAmountScreen,
  AllocationDetail: AllocationDetailScreen,
  BankAccounts: BankAccountsScreen,
  DepositDetail: DepositDetailScreen,
  Impact: ImpactScreen,
  RecordDeposit: RecordDepositScreen,
};
