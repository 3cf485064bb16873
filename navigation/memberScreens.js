import { AddBankAccountScreen } from '../screens/member/AddBankAccountScreen';
import { AllocateScreen } from '../screens/member/AllocateScreen';
import { AllocationAmountScreen } from '../screens/member/AllocationAmountScreen';
import { AllocationDetailScreen } from '../screens/member/AllocationDetailScreen';
import { BankAccountsScreen } from '../screens/member/BankAccountsScreen';
import { DepositDetailScreen } from '../screens/member/DepositDetailScreen';
import { ImpactScreen } from '../screens/member/ImpactScreen';
import { RecordDepositScreen } from '../screens/member/RecordDepositScreen';
import { StatementScreen } from '../screens/zakat/StatementScreen';
import { ZakatCalculatorScreen } from '../screens/zakat/ZakatCalculatorScreen';
import { ZakatResultScreen } from '../screens/zakat/ZakatResultScreen';
import { ZakatYearScreen } from '../screens/zakat/ZakatYearScreen';

export const memberScreens = {
  AddBankAccount: AddBankAccountScreen,
  Allocate: AllocateScreen,
  AllocationAmount: AllocationAmountScreen,
  AllocationDetail: AllocationDetailScreen,
  BankAccounts: BankAccountsScreen,
  DepositDetail: DepositDetailScreen,
  Impact: ImpactScreen,
  RecordDeposit: RecordDepositScreen,
  Statement: StatementScreen,
  ZakatCalculator: ZakatCalculatorScreen,
  ZakatResult: ZakatResultScreen,
  ZakatYear: ZakatYearScreen,
};
