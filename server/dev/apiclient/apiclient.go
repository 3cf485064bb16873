// Package apiclient calls the API over HTTP, for seed data, tests and benchmarks.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"github.com/google/uuid"

	"hirfa/internal/domain"
)

// Client is one caller. It is anonymous until SignIn.
type Client struct {
	BaseURL    string
	HTTPClient *http.Client
	domain.Session
}

// Response is an HTTP response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Decode unmarshals a 2xx body into result, and returns any other as a *domain.Error.
func (r Response) Decode(result any) error {
	if r.Status >= http.StatusBadRequest {
		var codedError domain.Error
		if err := json.Unmarshal(r.Body, &codedError); err != nil {
			return fmt.Errorf("status %d with body %q: %w", r.Status, r.Body, err)
		}
		return &codedError
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(r.Body, result)
}

// SendRequest sends body unchanged, as JSON unless header names another Content-Type.
func (c *Client) SendRequest(
	ctx context.Context,
	method, path string,
	body []byte,
	header http.Header,
) (Response, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name := range header {
		request.Header.Set(name, header[name][0])
	}

	response, err := c.HTTPClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

// GetJSON decodes the response to GET path into result.
func (c *Client) GetJSON(ctx context.Context, path string, result any) error {
	response, err := c.SendRequest(ctx, http.MethodGet, path, nil, nil)
	if err != nil {
		return err
	}
	return response.Decode(result)
}

// PostJSON sends body as JSON and decodes the response into result.
func (c *Client) PostJSON(ctx context.Context, path string, body, result any) error {
	bodyJSON, err := json.Marshal(body)
	if err != nil {
		return err
	}
	response, err := c.SendRequest(ctx, http.MethodPost, path, bodyJSON, nil)
	if err != nil {
		return err
	}
	return response.Decode(result)
}

// SignIn starts the session that later requests carry.
func (c *Client) SignIn(ctx context.Context, idToken string) error {
	return c.PostJSON(ctx, "/auth/google", domain.SignInRequest{IDToken: idToken}, &c.Session)
}

// SendOp sends one op and decodes its record into record, which may be nil.
func (c *Client) SendOp(ctx context.Context, clientID uuid.UUID, op string, payload, record any) error {
	request := map[string]any{"clientId": clientID, "op": op, "payload": payload}
	return c.PostJSON(ctx, "/ops", request, &domain.OpResult{Record: record})
}
