package store

import "hirfa/internal/domain"

// The ops marked anyRole accept either of two roles, and check that themselves.
var trainingOps = map[string]opDefinition{
	"contractor.register": defineOp(domain.RoleContractor, sharedLock, (*transaction).registerContractor),
	"contractor.update":   defineOp(domain.RoleContractor, sharedLock, (*transaction).updateContractor),
	"contractor.review":   defineOp(domain.RoleReviewer, exclusiveLock, (*transaction).reviewContractor),

	"program.create":  defineOp(domain.RoleContractor, sharedLock, (*transaction).createProgram),
	"program.update":  defineOp(domain.RoleContractor, sharedLock, (*transaction).updateProgram),
	"program.publish": defineOp(domain.RoleContractor, sharedLock, (*transaction).publishProgram),
	"program.start":   defineOp(domain.RoleContractor, sharedLock, (*transaction).startProgram),
	"program.close":   defineOp(anyRole, sharedLock, (*transaction).closeProgram),
	"program.cancel":  defineOp(anyRole, exclusiveLock, (*transaction).cancelProgram),

	"application.submit": defineOp(domain.RoleBeneficiary, sharedLock, (*transaction).submitApplication),
	"application.claim":  defineOp(domain.RoleReviewer, sharedLock, (*transaction).claimApplication),
	"application.review": defineOp(domain.RoleReviewer, sharedLock, (*transaction).reviewApplication),

	"enrollment.request":         defineOp(domain.RoleBeneficiary, sharedLock, (*transaction).requestEnrollment),
	"enrollment.accept":          defineOp(domain.RoleContractor, sharedLock, (*transaction).acceptEnrollment),
	"enrollment.reject":          defineOp(domain.RoleContractor, sharedLock, (*transaction).rejectEnrollment),
	"enrollment.withdraw":        defineOp(anyRole, sharedLock, (*transaction).withdrawEnrollment),
	"enrollment.setMilestone":    defineOp(domain.RoleContractor, sharedLock, (*transaction).setMilestone),
	"enrollment.graduate":        defineOp(domain.RoleContractor, sharedLock, (*transaction).graduateEnrollment),
	"enrollment.markIndependent": defineOp(domain.RoleContractor, sharedLock, (*transaction).markIndependent),
}
