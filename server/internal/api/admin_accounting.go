package api

import (
	"context"

	"hirfa/internal/domain"
)

func (h *handlers) ListDeposits(
	ctx context.Context, request ListDepositsRequestObject,
) (ListDepositsResponseObject, error) {
	page, err := h.Store.ListDeposits(ctx, request.Params)
	return ListDeposits200JSONResponse(page), err
}

func (h *handlers) ListDisbursements(
	ctx context.Context, request ListDisbursementsRequestObject,
) (ListDisbursementsResponseObject, error) {
	page, err := h.Store.ListDisbursements(ctx, request.ID, request.Params.Cursor)
	return ListDisbursements200JSONResponse(page), err
}

func (h *handlers) GetProgramFunding(
	ctx context.Context, request GetProgramFundingRequestObject,
) (GetProgramFundingResponseObject, error) {
	funding, err := h.Store.GetProgramFunding(ctx, request.ID)
	return GetProgramFunding200JSONResponse(funding), err
}

func (h *handlers) GetOverview(
	ctx context.Context, request GetOverviewRequestObject,
) (GetOverviewResponseObject, error) {
	period, err := domain.NewPeriod(request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	overview, err := h.Store.GetOverview(ctx, request.Params.Currency, period)
	return GetOverview200JSONResponse(overview), err
}
