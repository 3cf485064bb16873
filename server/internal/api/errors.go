package api

import (
	"cmp"
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/labstack/echo/v5"

	"hirfa/internal/domain"
)

// dataExceptionClass starts the SQLSTATE of a value that PostgreSQL cannot take, such as text
// with a NUL character or a forged snapshot.
const dataExceptionClass = "22"

// statusByCode lists the coded errors that are not 422.
var statusByCode = map[domain.ErrorCode]int{
	domain.ErrorCodeMalformedRequest:   http.StatusBadRequest,
	domain.ErrorCodeUnauthorized:       http.StatusUnauthorized,
	domain.ErrorCodeServiceUnavailable: http.StatusServiceUnavailable,
	domain.ErrorCodePaymentUnavailable: http.StatusServiceUnavailable,
}

// codeByStatus gives a code to the errors of Echo and its middleware.
var codeByStatus = map[int]domain.ErrorCode{
	http.StatusBadRequest:            domain.ErrorCodeMalformedRequest,
	http.StatusForbidden:             domain.ErrorCodeForbidden,
	http.StatusNotFound:              domain.ErrorCodeNotFound,
	http.StatusMethodNotAllowed:      domain.ErrorCodeNotFound,
	http.StatusRequestEntityTooLarge: domain.ErrorCodeRequestTooLarge,
	http.StatusUnsupportedMediaType:  domain.ErrorCodeMalformedRequest,
	http.StatusTooManyRequests:       domain.ErrorCodeRateLimited,
	http.StatusServiceUnavailable:    domain.ErrorCodeServiceUnavailable,
}

func handleError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		// Drop the connection, so that the client cannot take a truncated body for a whole one.
		panic(http.ErrAbortHandler)
	}
	if writeError := writeErrorResponse(c, err); writeError != nil {
		c.Logger().Warn("write error response", "error", writeError)
	}
}

func writeErrorResponse(c *echo.Context, err error) error {
	status, body := describeError(err)
	if c.Path() == "/projects/:id" && status == http.StatusUnprocessableEntity {
		return writeProjectNotFoundPage(c)
	}
	return c.JSON(status, body)
}

// describeError returns the response for err. An unexpected error reveals nothing.
func describeError(err error) (int, *domain.Error) {
	if codedError, ok := errors.AsType[*domain.Error](err); ok {
		return cmp.Or(statusByCode[codedError.Code], http.StatusUnprocessableEntity), codedError
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && strings.HasPrefix(pgError.Code, dataExceptionClass) {
		return http.StatusUnprocessableEntity, domain.Errorf(domain.ErrorCodeInvalidInput,
			"a value is out of range or holds a NUL character (SQLSTATE %s)", pgError.Code)
	}

	status := echo.StatusCode(err)
	// A value such as 500.0 passes the schema and then fails to bind.
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && status == http.StatusBadRequest {
		return http.StatusUnprocessableEntity, newInvalidInputError(err, typeError.Field)
	}
	code, ok := codeByStatus[status]
	if !ok {
		return http.StatusInternalServerError, domain.Errorf(domain.ErrorCodeInternalError, "internal server error")
	}
	message := http.StatusText(status)
	if httpError, ok := errors.AsType[*echo.HTTPError](err); ok {
		message = cmp.Or(httpError.Message, message)
	}
	return status, &domain.Error{Code: code, Message: message}
}
