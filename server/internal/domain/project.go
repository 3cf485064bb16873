package domain

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"
)

// ImagePathPrefix starts the imageUrl of an uploaded image. Clients resolve it against the API URL.
const ImagePathPrefix = "/images/"

var (
	paypalHosts      = []string{"paypal.com", "www.paypal.com", "paypal.me", "www.paypal.me"}
	imagePathPattern = regexp.MustCompile(`^` + ImagePathPrefix + `[0-9a-f]{64}\.(jpg|png|webp)$`)
)

// SetDetails replaces the editable fields. A rejected draft becomes pending again.
func (p *Project) SetDetails(details ProjectCreatePayload) error {
	if err := p.checkNotClosed(); err != nil {
		return err
	}
	if p.Verified && details.Currency != p.Currency {
		return FieldErrorf(ErrorCodeCurrencyFixed, "currency", "of verified project %s must stay %s", p.ID, p.Currency)
	}
	imageURL, err := normalizeImageURL(details.ImageURL)
	if err != nil {
		return err
	}
	paypalURL, err := normalizePaypalURL(details.PaypalURL)
	if err != nil {
		return err
	}

	p.Title = strings.TrimSpace(details.Title)
	p.Description = details.Description
	p.GoalMinor = details.GoalMinor
	p.Currency = details.Currency
	p.ImageURL = imageURL
	p.PaypalURL = paypalURL
	if p.Status == ProjectStatusDraft {
		p.DecidedAt = nil
		p.ReviewNote = ""
	}
	return nil
}

// ApplyReview decides a pending draft. Approval makes it verified and live.
func (p *Project) ApplyReview(review ReviewPayload, now time.Time) error {
	if p.DecidedAt != nil {
		return Errorf(ErrorCodeAlreadyDecided, "project %s is already decided", p.ID)
	}
	if err := review.Decision.CheckReason(review.ReviewNote); err != nil {
		return err
	}
	p.DecidedAt = &now
	p.ReviewNote = review.ReviewNote
	if review.Decision == DecisionApproved {
		p.Verified = true
		p.Status = ProjectStatusLive
	}
	return nil
}

// Close ends a live project, or discards a draft.
func (p *Project) Close(now time.Time) error {
	if err := p.checkNotClosed(); err != nil {
		return err
	}
	p.Status = ProjectStatusClosed
	if p.DecidedAt == nil {
		p.DecidedAt = &now
	}
	return nil
}

func (p *Project) checkNotClosed() error {
	if p.Status == ProjectStatusClosed {
		return Errorf(ErrorCodeInvalidTransition, "project %s is closed", p.ID)
	}
	return nil
}

func normalizeImageURL(text string) (string, error) {
	text = strings.TrimSpace(text)
	if text == "" || imagePathPattern.MatchString(text) {
		return text, nil
	}
	parsedURL, ok := parseHTTPSURL(text)
	if !ok {
		return "", FieldErrorf(ErrorCodeInvalidImage, "imageUrl", "must be an uploaded image's path or an https URL")
	}
	return parsedURL.String(), nil
}

func normalizePaypalURL(text string) (*string, error) {
	text = strings.TrimSpace(text)
	if text == "" {
		return nil, nil
	}
	parsedURL, ok := parseHTTPSURL(text)
	if !ok || !slices.Contains(paypalHosts, parsedURL.Host) {
		return nil, FieldErrorf(ErrorCodeInvalidPaypalURL, "paypalUrl",
			"must be an https URL on %s", strings.Join(paypalHosts, ", "))
	}
	return new(parsedURL.String()), nil
}

func parseHTTPSURL(text string) (*url.URL, bool) {
	parsedURL, err := url.Parse(text)
	if err != nil || parsedURL.Scheme != "https" || parsedURL.Host == "" || parsedURL.User != nil {
		return nil, false
	}
	parsedURL.Host = strings.ToLower(parsedURL.Host)
	return parsedURL, true
}
