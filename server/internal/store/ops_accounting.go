package store

import "hirfa/internal/domain"

var accountingOps = map[string]opDefinition{
	"deposit.review": defineOp(domain.RoleReviewer, exclusiveLock, (*transaction).reviewDeposit),

	"paymentInstruction.create": defineOp(domain.RoleReviewer, sharedLock, (*transaction).createPaymentInstruction),
	"paymentInstruction.update": defineOp(domain.RoleReviewer, sharedLock, (*transaction).updatePaymentInstruction),
	"paymentInstruction.delete": defineOp(domain.RoleReviewer, sharedLock, (*transaction).deletePaymentInstruction),

	"disbursement.create":  defineOp(domain.RoleReviewer, sharedLock, (*transaction).createDisbursement),
	"disbursement.reverse": defineOp(domain.RoleReviewer, sharedLock, (*transaction).reverseDisbursement),
}
