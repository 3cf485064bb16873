package api

import (
	"context"
	"net/http"

	"github.com/labstack/echo/v5"

	"hirfa/internal/web"
)

func (h *handlers) GetCheckoutSuccessPage(
	context.Context, GetCheckoutSuccessPageRequestObject,
) (GetCheckoutSuccessPageResponseObject, error) {
	html, err := web.CheckoutSuccessPage.Render(web.English, nil)
	return GetCheckoutSuccessPage200TextHTMLResponse{Body: html}, err
}

func (h *handlers) GetCheckoutCancelPage(
	context.Context, GetCheckoutCancelPageRequestObject,
) (GetCheckoutCancelPageResponseObject, error) {
	html, err := web.CheckoutCancelPage.Render(web.English, nil)
	return GetCheckoutCancelPage200TextHTMLResponse{Body: html}, err
}

func (h *handlers) GetProjectPage(
	ctx context.Context, request GetProjectPageRequestObject,
) (GetProjectPageResponseObject, error) {
	project, err := h.Store.FindVerifiedProject(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	html, err := web.RenderProjectPage(project, h.GetPublicURL(ctx))
	return GetProjectPage200TextHTMLResponse{Body: html}, err
}

func (h *handlers) GetPrivacyPage(
	_ context.Context, request GetPrivacyPageRequestObject,
) (GetPrivacyPageResponseObject, error) {
	html, err := web.RenderPrivacyPage(request.Params.Language, h.SupportAddress)
	return GetPrivacyPage200TextHTMLResponse{Body: html}, err
}

func (h *handlers) GetAccountDeletionPage(
	_ context.Context, request GetAccountDeletionPageRequestObject,
) (GetAccountDeletionPageResponseObject, error) {
	html, err := web.RenderAccountDeletionPage(request.Params.Language, h.SupportAddress)
	return GetAccountDeletionPage200TextHTMLResponse{Body: html}, err
}

// writeProjectNotFoundPage answers a shared link whose id is unknown or truncated.
func writeProjectNotFoundPage(c *echo.Context) error {
	html, err := web.ProjectNotFoundPage.Render(web.English, nil)
	if err != nil {
		return err
	}
	return c.HTMLBlob(http.StatusNotFound, html.Bytes())
}
