package domain

import "slices"

// Identity is a verified Google account.
type Identity struct {
	Subject string
	Email   string
	Name    string
}

// HasRole reports whether the user holds role.
func (u User) HasRole(role Role) bool {
	return slices.Contains(u.Roles, role)
}

// CheckRole rejects a user who does not hold role.
func (u User) CheckRole(role Role) error {
	if !u.HasRole(role) {
		return Errorf(ErrorCodeForbidden, "role %s is required", role)
	}
	return nil
}

// AddRole adds role unless the user holds it.
func (u *User) AddRole(role Role) {
	if !u.HasRole(role) {
		u.Roles = append(u.Roles, role)
	}
}

// RemoveRole removes role if the user holds it.
func (u *User) RemoveRole(role Role) {
	u.Roles = slices.DeleteFunc(u.Roles, func(heldRole Role) bool { return heldRole == role })
}

// IsSelfAssignable reports whether users may add and remove the role themselves.
func (r Role) IsSelfAssignable() bool {
	return r != RoleReviewer
}

// Validate rejects a role that only an operator manages.
func (p RolePayload) Validate() error {
	if !p.Role.IsSelfAssignable() {
		return FieldErrorf(ErrorCodeForbidden, "role", "%s is managed by an operator", p.Role)
	}
	return nil
}
