// Package domain holds Hirfa's records, rules and coded errors. It performs no I/O. The records
// are generated from openapi.yaml and serve as both API types and GORM models.
package domain

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"errors"
	"fmt"
)

// Error is a failure that is safe to report to the caller.
type Error ErrorBody

// Errorf returns an Error with a formatted message.
func Errorf(code ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// FieldErrorf returns an Error for one request property. The message starts with field.
func FieldErrorf(code ErrorCode, field, format string, args ...any) *Error {
	return &Error{Code: code, Field: field, Message: field + " " + fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// GetErrorCode returns the code of the Error in err's chain, or "" if there is none.
func GetErrorCode(err error) ErrorCode {
	if codedError, ok := errors.AsType[*Error](err); ok {
		return codedError.Code
	}
	return ""
}
