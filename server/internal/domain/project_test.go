package domain_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hirfa/internal/domain"
)

func TestProjectAcceptsPaypalHosts(t *testing.T) {
	for _, paypalURL := range []string{
		"https://paypal.com/donate?hosted_button_id=A1",
		"https://www.paypal.com/donate",
		" https://PayPal.Me/charity ",
		"https://www.paypal.me/charity",
	} {
		err := new(domain.Project).SetDetails(domain.ProjectCreatePayload{PaypalURL: paypalURL})

		assert.NoError(t, err, paypalURL)
	}
}

func TestProjectRejectsLookalikePaypalURL(t *testing.T) {
	for _, paypalURL := range []string{
		"http://paypal.com/donate",
		"paypal.com/donate",
		"https://paypal.com.example.org/donate",
		"https://example.org/paypal.com",
		"https://example.org#@paypal.com",
		"https://paypal.com@example.org",
		`https://example.org\@paypal.com`,
		"https://notpaypal.com",
		"https://p\u0430ypal.com",
		"https://paypal.com:8443",
		"javascript://paypal.com/%0aalert(1)",
	} {
		err := new(domain.Project).SetDetails(domain.ProjectCreatePayload{PaypalURL: paypalURL})

		assert.Equal(t, domain.ErrorCodeInvalidPaypalURL, domain.GetErrorCode(err), paypalURL)
	}
}

func TestProjectImageIsUploadPathOrHTTPSURL(t *testing.T) {
	for imageURL, expected := range map[string]domain.ErrorCode{
		"/images/" + strings.Repeat("a", 64) + ".png": "",
		"https://example.org/well.jpg":                "",
		"http://example.org/well.jpg":                 domain.ErrorCodeInvalidImage,
		"/images/../sync":                             domain.ErrorCodeInvalidImage,
		"javascript:alert(1)":                         domain.ErrorCodeInvalidImage,
	} {
		err := new(domain.Project).SetDetails(domain.ProjectCreatePayload{ImageURL: imageURL})

		assert.Equal(t, expected, domain.GetErrorCode(err), imageURL)
	}
}
