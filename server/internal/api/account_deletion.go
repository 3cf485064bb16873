package api

import "context"

func (h *handlers) DeleteAccount(
	ctx context.Context,
	_ DeleteAccountRequestObject,
) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Store.DeleteAccount(ctx, getUserID(ctx))
}
