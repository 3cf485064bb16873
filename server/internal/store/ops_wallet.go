package store

import "hirfa/internal/domain"

var walletOps = map[string]opDefinition{
	"bankAccount.create": defineOp(domain.RoleMember, sharedLock, (*transaction).createBankAccount),
	"bankAccount.delete": defineOp(domain.RoleMember, sharedLock, (*transaction).deleteBankAccount),
	"deposit.create":     defineOp(domain.RoleMember, sharedLock, (*transaction).createDeposit),
	"deposit.delete":     defineOp(domain.RoleMember, sharedLock, (*transaction).deleteDeposit),
	"allocation.create":  defineOp(domain.RoleMember, sharedLock, (*transaction).createAllocation),
	"allocation.return":  defineOp(domain.RoleMember, sharedLock, (*transaction).returnAllocation),
}
