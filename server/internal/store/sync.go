package store

import (
	"cmp"
	"context"
	"database/sql"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

const syncPageSize = 500

// syncCursor holds PostgreSQL snapshots, not a timestamp or a sequence value, which would skip
// transactions that commit late.
type syncCursor struct {
	// Epoch identifies the database whose transaction ids the snapshots hold.
	Epoch string `json:"e"`
	// FromSnapshot is the snapshot of the last completed round. It is empty during a first sync.
	FromSnapshot string `json:"f,omitempty"`
	// ToSnapshot and LastKey are set between the pages of one round.
	ToSnapshot string  `json:"t,omitempty"`
	LastKey    syncKey `json:"k,omitzero"`
}

type syncKey struct {
	ChangeXid string
	TableName string
	ID        uuid.UUID
}

// syncProbe is all that an idle poll reads.
type syncProbe struct {
	Epoch        string
	Snapshot     string
	IsActiveUser bool
	HasChanges   bool
}

// epochExpression changes after a restore or a failover: it joins the cluster's identifier, its
// timeline and a table's oid.
const epochExpression = `concat_ws('-', (pg_control_system()).system_identifier,
	left(pg_walfile_name(pg_current_wal_lsn()), 8), CAST(CAST('users' AS regclass) AS oid))`

var (
	firstSyncKeysQuery = buildKeysQuery(buildVisibleRowsQuery(syncSource.getFirstSyncFilter))
	changedKeysQuery   = buildKeysQuery(buildChangedRowsQuery("CAST(@to AS pg_snapshot)"))

	// syncProbeQuery has its parameters numbered once: GORM would rebuild its text for every poll.
	syncProbeQuery = strings.NewReplacer("@user", "$1", "@from", "$2").Replace(`
		SELECT ` + epochExpression + `, CAST(pg_current_snapshot() AS text),
			EXISTS (SELECT FROM users WHERE id = @user AND deleted_at IS NULL),
			EXISTS (` + buildChangedRowsQuery("pg_current_snapshot()") + `)`)
)

// buildChangedRowsQuery selects the visible rows committed after @from and by toSnapshot. isInRange
// is redundant: it gives the indexes a closed range. OFFSET 0 keeps PostgreSQL from copying the
// outer conditions into every branch, which makes an idle poll's query a fifth slower.
func buildChangedRowsQuery(toSnapshot string) string {
	isInRange := `change_xid >= pg_snapshot_xmin(CAST(@from AS pg_snapshot))
		AND change_xid < pg_snapshot_xmax(` + toSnapshot + `)`
	return `SELECT * FROM (` + buildVisibleRowsQuery(func(syncSource) string { return isInRange }) + ` OFFSET 0) visible
		WHERE NOT pg_visible_in_snapshot(change_xid, CAST(@from AS pg_snapshot))
		AND pg_visible_in_snapshot(change_xid, ` + toSnapshot + `)`
}

func buildKeysQuery(rowsQuery string) string {
	return `SELECT CAST(due.change_xid AS text) AS change_xid, table_name, id FROM (` + rowsQuery + `) due
		WHERE (due.change_xid, table_name, id) > (CAST(CAST(@lastXid AS text) AS xid8), @lastTable, @lastID)
		ORDER BY due.change_xid, table_name, id LIMIT @limit`
}

// GetSyncPage returns the next page of records that userID may see and that changed after since.
func (s *Store) GetSyncPage(ctx context.Context, userID uuid.UUID, since string) (domain.SyncPage, error) {
	page := domain.SyncPage{Deleted: []domain.Deletion{}}

	var cursor syncCursor
	if since != "" && decodeCursor(since, &cursor) != nil {
		return page, domain.FieldErrorf(domain.ErrorCodeInvalidInput, "since", "is malformed")
	}
	probe, err := s.probeChanges(ctx, userID, cursor.FromSnapshot)
	if err != nil {
		return page, err
	}
	if cursor.Epoch != probe.Epoch {
		page.ResetRequired = since != ""
		cursor = syncCursor{Epoch: probe.Epoch}
	}

	if isIdle := cursor.FromSnapshot != "" && !probe.HasChanges; isIdle {
		page.Cursor, err = encodeCursor(syncCursor{Epoch: probe.Epoch, FromSnapshot: probe.Snapshot})
		return page, err
	}
	err = s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		return readSyncPage(db, userID, cursor, &page)
	}, readOnlySnapshot)
	return page, err
}

func (s *Store) probeChanges(ctx context.Context, userID uuid.UUID, fromSnapshot string) (syncProbe, error) {
	var probe syncProbe
	err := s.pool.
		QueryRowContext(ctx, syncProbeQuery, userID, sql.NullString{String: fromSnapshot, Valid: fromSnapshot != ""}).
		Scan(&probe.Epoch, &probe.Snapshot, &probe.IsActiveUser, &probe.HasChanges)
	if err == nil && !probe.IsActiveUser {
		return probe, newUnknownUserError(userID)
	}
	return probe, err
}

func readSyncPage(db *gorm.DB, userID uuid.UUID, cursor syncCursor, page *domain.SyncPage) error {
	isFirstPage := cursor.ToSnapshot == ""
	if isFirstPage {
		if err := db.Raw("SELECT CAST(pg_current_snapshot() AS text)").Scan(&cursor.ToSnapshot).Error; err != nil {
			return err
		}
	}
	keys, err := findSyncKeys(db, userID, cursor)
	if err != nil {
		return err
	}

	if len(keys) > syncPageSize {
		keys = keys[:syncPageSize]
		cursor.LastKey = keys[syncPageSize-1]
		page.HasMore = true
	} else {
		cursor = syncCursor{Epoch: cursor.Epoch, FromSnapshot: cursor.ToSnapshot}
		// After a round of several pages, one more picks up what changed meanwhile.
		page.HasMore = !isFirstPage
	}
	if page.Cursor, err = encodeCursor(cursor); err != nil {
		return err
	}
	return loadSyncRecords(db, keys, page)
}

func findSyncKeys(db *gorm.DB, userID uuid.UUID, cursor syncCursor) ([]syncKey, error) {
	query := changedKeysQuery
	if cursor.FromSnapshot == "" {
		query = firstSyncKeysQuery
	}
	var keys []syncKey
	err := db.Raw(query, map[string]any{
		"user":      userID,
		"from":      cursor.FromSnapshot,
		"to":        cursor.ToSnapshot,
		"lastXid":   cmp.Or(cursor.LastKey.ChangeXid, "0"),
		"lastTable": cursor.LastKey.TableName,
		"lastID":    cursor.LastKey.ID,
		"limit":     syncPageSize + 1,
	}).Scan(&keys).Error
	return keys, err
}

func loadSyncRecords(db *gorm.DB, keys []syncKey, page *domain.SyncPage) error {
	idsByTable := map[string][]uuid.UUID{}
	for _, key := range keys {
		idsByTable[key.TableName] = append(idsByTable[key.TableName], key.ID)
	}
	destinations := getSyncDestinations(page)
	for table, ids := range idsByTable {
		if err := db.Table(table).Where("id IN ?", ids).Find(destinations[table]).Error; err != nil {
			return err
		}
	}
	return nil
}
