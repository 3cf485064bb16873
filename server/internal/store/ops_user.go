package store

var userOps = map[string]opDefinition{
	"user.update":     defineOp(anyRole, sharedLock, (*transaction).updateUser),
	"user.addRole":    defineOp(anyRole, sharedLock, (*transaction).addRole),
	"user.removeRole": defineOp(anyRole, sharedLock, (*transaction).removeRole),
}
