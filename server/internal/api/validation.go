package api

import (
	"cmp"
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	validator "github.com/oapi-codegen/echo-v5-middleware"

	"hirfa/internal/domain"
)

const minYear = 1900

var stringFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"currency": newFormatValidator("a supported ISO 4217 code", domain.IsCurrency),
	"country":  newFormatValidator("a supported ISO 3166-1 alpha-2 code", domain.IsCountry),
	"uuid": newFormatValidator("a non-nil UUID", func(text string) bool {
		id, err := uuid.Parse(text)
		return err == nil && id != uuid.Nil
	}),
	"date": newFormatValidator("YYYY-MM-DD, from the year 1900", func(text string) bool {
		date, err := civil.ParseDate(text)
		return err == nil && date.Year >= minYear
	}),
})

func newFormatValidator(expected string, isValid func(string) bool) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		if !isValid(text) {
			return errors.New("expected " + expected)
		}
		return nil
	})
}

// newRequestValidator checks requests against spec: malformed JSON is 400, and a value that
// violates its schema is 422, which tells the outbox never to retry.
func newRequestValidator(spec *openapi3.T) echo.MiddlewareFunc {
	return validator.OapiRequestValidatorWithOptions(spec, &validator.Options{
		Options: openapi3filter.Options{
			MultiError:              true,
			AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{stringFormats},
		},
		DiscardValidatedValue: true,
		MultiErrorHandler:     convertValidationErrors,
	})
}

func convertValidationErrors(failures openapi3.MultiError) *echo.HTTPError {
	cause := failures[0]
	if echo.StatusCode(cause) == http.StatusRequestEntityTooLarge {
		return echo.NewHTTPError(http.StatusRequestEntityTooLarge, "")
	}

	codedError := domain.Errorf(
		domain.ErrorCodeMalformedRequest,
		"the body is absent or does not match its Content-Type",
	)
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](cause); ok && requestError.Parameter != nil {
		codedError = newInvalidInputError(cause, requestError.Parameter.Name)
	} else if _, ok := errors.AsType[*openapi3.SchemaError](cause); ok {
		codedError = newInvalidInputError(cause, "body")
	}
	// handleError answers with the wrapped error.
	httpError, _ := errors.AsType[*echo.HTTPError](echo.ErrBadRequest.Wrap(codedError))
	return httpError
}

// validatePayload checks an op's payload against its entry in OpPayloads.
func validatePayload(payloadSchemas openapi3.Schemas, request domain.OpRequest) error {
	schema, ok := payloadSchemas[request.Op]
	if !ok {
		return domain.FieldErrorf(domain.ErrorCodeInvalidInput, "op", "%q is unknown", request.Op)
	}
	var payload any
	if err := json.Unmarshal(request.Payload, &payload); err != nil {
		return newInvalidInputError(err, "payload")
	}
	if err := schema.Value.VisitJSON(payload, stringFormats); err != nil {
		return newInvalidInputError(err, "payload")
	}
	return nil
}

// newInvalidInputError names the property that err points to, or else rootField.
func newInvalidInputError(err error, rootField string) *domain.Error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return domain.FieldErrorf(domain.ErrorCodeInvalidInput, rootField, "is missing or malformed")
	}
	field := cmp.Or(strings.Join(schemaError.JSONPointer(), "."), rootField)
	return domain.FieldErrorf(domain.ErrorCodeInvalidInput, field, "is invalid: %s", schemaError.Reason)
}
