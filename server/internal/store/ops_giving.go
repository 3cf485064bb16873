package store

import "hirfa/internal/domain"

var givingOps = map[string]opDefinition{
	"project.create":         defineOp(domain.RoleReviewer, sharedLock, (*transaction).createProject),
	"project.update":         defineOp(domain.RoleReviewer, sharedLock, (*transaction).updateProject),
	"project.review":         defineOp(domain.RoleReviewer, sharedLock, (*transaction).reviewProject),
	"project.close":          defineOp(domain.RoleReviewer, sharedLock, (*transaction).closeProject),
	"donation.record":        defineOp(anyRole, sharedLock, (*transaction).recordDonation),
	"donation.void":          defineOp(anyRole, sharedLock, (*transaction).voidDonation),
	"volunteerSignup.create": defineOp(anyRole, sharedLock, (*transaction).createVolunteerSignup),
	"supportMessage.create":  defineOp(anyRole, sharedLock, (*transaction).createSupportMessage),
}
