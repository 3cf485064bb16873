package api

import "context"

func (h *handlers) ListProjects(
	ctx context.Context, request ListProjectsRequestObject,
) (ListProjectsResponseObject, error) {
	page, err := h.Store.ListProjects(ctx, request.Params)
	return ListProjects200JSONResponse(page), err
}

func (h *handlers) ListDonations(
	ctx context.Context, request ListDonationsRequestObject,
) (ListDonationsResponseObject, error) {
	page, err := h.Store.ListRecordedDonations(ctx, request.Params.Cursor)
	return ListDonations200JSONResponse(page), err
}

func (h *handlers) ListVolunteers(
	ctx context.Context, request ListVolunteersRequestObject,
) (ListVolunteersResponseObject, error) {
	page, err := h.Store.ListVolunteers(ctx, request.Params.Cursor)
	return ListVolunteers200JSONResponse(page), err
}

func (h *handlers) ListSupportMessages(
	ctx context.Context, request ListSupportMessagesRequestObject,
) (ListSupportMessagesResponseObject, error) {
	page, err := h.Store.ListSupportMessages(ctx, request.Params.Cursor)
	return ListSupportMessages200JSONResponse(page), err
}
