// Package diskstore stands in for S3-compatible storage.
package diskstore

import (
	"context"
	"os"
	"path/filepath"
)

// Store keeps files in Directory.
type Store struct {
	Directory string
}

// WriteFile stores content under name.
func (s Store) WriteFile(_ context.Context, name string, content []byte) error {
	if err := os.MkdirAll(s.Directory, 0o755); err != nil {
		return err
	}
	return os.WriteFile(filepath.Join(s.Directory, name), content, 0o644)
}

// ReadFile returns the content stored under name.
func (s Store) ReadFile(_ context.Context, name string) ([]byte, error) {
	return os.ReadFile(filepath.Join(s.Directory, name))
}
