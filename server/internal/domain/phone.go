package domain

import "github.com/nyaruka/phonenumbers"

// CheckPhoneNumber rejects a number that is not valid E.164 with the calling code of country. It
// compares calling codes, not regions, because +44 7911 is a British mobile in region GG.
func CheckPhoneNumber(phoneE164, country string) error {
	number, err := phonenumbers.Parse(phoneE164, country)
	isValid := err == nil &&
		phonenumbers.IsValidNumber(number) &&
		phonenumbers.Format(number, phonenumbers.E164) == phoneE164 &&
		int(number.GetCountryCode()) == phonenumbers.GetCountryCodeForRegion(country)
	if !isValid {
		return FieldErrorf(ErrorCodeInvalidPhone, "phoneE164", "is not valid E.164 for country %q", country)
	}
	return nil
}
