package api

import "context"

func (h *handlers) GetQueueCounts(
	ctx context.Context, _ GetQueueCountsRequestObject,
) (GetQueueCountsResponseObject, error) {
	counts, err := h.Store.GetQueueCounts(ctx)
	return GetQueueCounts200JSONResponse(counts), err
}

func (h *handlers) ListContractors(
	ctx context.Context, request ListContractorsRequestObject,
) (ListContractorsResponseObject, error) {
	page, err := h.Store.ListContractors(ctx, request.Params)
	return ListContractors200JSONResponse(page), err
}

func (h *handlers) ListApplications(
	ctx context.Context, request ListApplicationsRequestObject,
) (ListApplicationsResponseObject, error) {
	page, err := h.Store.ListApplications(ctx, request.Params)
	return ListApplications200JSONResponse(page), err
}

func (h *handlers) ListPrograms(
	ctx context.Context, request ListProgramsRequestObject,
) (ListProgramsResponseObject, error) {
	page, err := h.Store.ListPrograms(ctx, request.Params)
	return ListPrograms200JSONResponse(page), err
}

func (h *handlers) GetProgram(ctx context.Context, request GetProgramRequestObject) (GetProgramResponseObject, error) {
	program, err := h.Store.GetProgram(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetProgram200JSONResponse(*program), nil
}

func (h *handlers) ListEnrollments(
	ctx context.Context, request ListEnrollmentsRequestObject,
) (ListEnrollmentsResponseObject, error) {
	page, err := h.Store.ListEnrollments(ctx, request.ID, request.Params.Cursor)
	return ListEnrollments200JSONResponse(page), err
}
