package systemtest

import (
	"context"
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

type recordKey struct {
	entity string
	id     uuid.UUID
}

// phone keeps a synced copy by the steps in docs/api.md.
type phone struct {
	session domain.Session
	cursor  string
	// records holds the JSON of each record.
	records map[recordKey]string
}

func newPhone(session domain.Session) *phone {
	return &phone{session: session, records: map[recordKey]string{}}
}

// newCaller returns a caller of server that carries a session from any replica.
func newCaller(server *testserver.Server, session domain.Session) *testserver.Caller {
	caller := server.NewAnonymousCaller()
	caller.Session = session
	return caller
}

func (p *phone) syncRecords(ctx context.Context, server *testserver.Server) error {
	for hasMore := true; hasMore; {
		var page struct {
			domain.SyncPage
			Records map[string][]json.RawMessage `json:"records"`
		}
		path := "/sync"
		if p.cursor != "" {
			path += "?since=" + p.cursor
		}
		if err := newCaller(server, p.session).GetJSON(ctx, path, &page); err != nil {
			return err
		}

		if page.ResetRequired {
			clear(p.records)
		}
		if err := p.storeRecords(page.Records); err != nil {
			return err
		}
		for _, deletion := range page.Deleted {
			delete(p.records, recordKey{deletion.Entity, deletion.ID})
		}
		p.cursor, hasMore = page.Cursor, page.HasMore
	}
	return nil
}

func (p *phone) storeRecords(recordsByEntity map[string][]json.RawMessage) error {
	for entity, records := range recordsByEntity {
		for _, recordJSON := range records {
			var record domain.RecordIDPayload
			if err := json.Unmarshal(recordJSON, &record); err != nil {
				return err
			}
			p.records[recordKey{entity, record.ID}] = string(recordJSON)
		}
	}
	return nil
}

// syncNewPhone returns a phone after its first sync.
func syncNewPhone(t *testing.T, server *testserver.Server, session domain.Session) *phone {
	t.Helper()
	p := newPhone(session)
	require.NoError(t, p.syncRecords(t.Context(), server))
	return p
}
