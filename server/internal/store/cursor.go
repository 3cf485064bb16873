package store

import (
	"encoding/base64"
	"encoding/json"
)

func encodeCursor(value any) (string, error) {
	valueJSON, err := json.Marshal(value)
	return base64.RawURLEncoding.EncodeToString(valueJSON), err
}

func decodeCursor(cursor string, value any) error {
	valueJSON, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return err
	}
	return json.Unmarshal(valueJSON, value)
}
