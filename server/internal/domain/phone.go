package domain

import "github.com/nyaruka/phonenumbers"

// CheckPhoneNumber rejects a number that is not valid E.164 with the calling code of country. It
// compares calling codes, not regions, because +44 7911 is a British mobile in region GG.
func CheckPhoneNumber(phoneE164, country string) error {
	callingCode, err := parseCallingCode(phoneE164)
	if err == nil && callingCode != phonenumbers.GetCountryCodeForRegion(country) {
		return FieldErrorf(ErrorCodeInvalidPhone, "phoneE164", "does not have the calling code of country %q", country)
	}
	return err
}

// parseCallingCode returns the calling code of a valid E.164 number.
func parseCallingCode(phoneE164 string) (int, error) {
	number, err := phonenumbers.Parse(phoneE164, phonenumbers.UNKNOWN_REGION)
	isValid := err == nil &&
		phonenumbers.IsValidNumber(number) &&
		phonenumbers.Format(number, phonenumbers.E164) == phoneE164
	if !isValid {
		return 0, FieldErrorf(ErrorCodeInvalidPhone, "phoneE164", "is not a valid E.164 number")
	}
	return int(number.GetCountryCode()), nil
}
