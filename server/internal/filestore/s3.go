// Package filestore keeps uploaded files in S3-compatible storage.
package filestore

import (
	"bytes"
	"context"
	"errors"
	"io"
	"io/fs"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"hirfa/internal/config"
)

// S3 is one private bucket.
type S3 struct {
	client *s3.Client
	bucket string
}

// NewS3 returns the bucket in settings. It does not connect.
func NewS3(settings config.Storage) *S3 {
	client := s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint,
		Region:       settings.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		// Many S3-compatible stores support neither bucket subdomains nor the SDK's default checksums.
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &S3{client: client, bucket: settings.Bucket}
}

// WriteFile stores content under name.
func (s *S3) WriteFile(ctx context.Context, name string, content []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &name, Body: bytes.NewReader(content)})
	return err
}

// ReadFile returns the content stored under name, or fs.ErrNotExist.
func (s *S3) ReadFile(ctx context.Context, name string) ([]byte, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &name})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, fs.ErrNotExist
	}
	if err != nil {
		return nil, err
	}
	defer object.Body.Close()
	return io.ReadAll(object.Body)
}
