package api

import (
	"context"
	"errors"

	"github.com/getkin/kin-openapi/openapi3"

	"hirfa/internal/domain"
)

// handlers implements StrictServerInterface.
type handlers struct {
	Dependencies
	payloadSchemas openapi3.Schemas
}

func (h *handlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, h.checkDatabase(ctx)
}

func (h *handlers) HeadHealth(ctx context.Context, _ HeadHealthRequestObject) (HeadHealthResponseObject, error) {
	return HeadHealth204Response{}, h.checkDatabase(ctx)
}

func (h *handlers) checkDatabase(ctx context.Context) error {
	if err := h.Store.Ping(ctx); err != nil {
		return errors.Join(domain.Errorf(domain.ErrorCodeServiceUnavailable, "the database is unreachable"), err)
	}
	return nil
}

func (h *handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	identity, err := h.Identity.VerifyIDToken(ctx, request.Body.IDToken)
	if err != nil {
		return nil, err
	}
	user, isNewUser, err := h.Store.FindOrCreateUser(ctx, identity)
	if err != nil {
		return nil, err
	}
	token, err := h.Sessions.IssueToken(user.ID)
	return SignIn200JSONResponse{Token: token, User: user, IsNewUser: isNewUser}, err
}

func (h *handlers) ExecuteOp(ctx context.Context, request ExecuteOpRequestObject) (ExecuteOpResponseObject, error) {
	if err := validatePayload(h.payloadSchemas, *request.Body); err != nil {
		return nil, err
	}
	record, err := h.Store.ExecuteOp(ctx, getUserID(ctx), *request.Body)
	return ExecuteOp200JSONResponse{Record: record}, err
}

func (h *handlers) GetSyncPage(
	ctx context.Context,
	request GetSyncPageRequestObject,
) (GetSyncPageResponseObject, error) {
	page, err := h.Store.GetSyncPage(ctx, getUserID(ctx), request.Params.Since)
	return GetSyncPage200JSONResponse(page), err
}
